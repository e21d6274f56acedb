import { useTranslation } from 'react-i18next';

import { isStaff } from '../../functions/shared/entitlement';
import Tag from '../ui/Tag';

/** Shows the role of staff and the level of everyone else. */
export default function MemberTag({ profile }) {
  const { t } = useTranslation();
  if (!profile) return null;

  if (isStaff(profile)) return <Tag label={t(`members.${profile.role}`)} color="accent" />;
  return <Tag label={t('members.level', { level: profile.level })} />;
}
