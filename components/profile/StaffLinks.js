import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isStaff } from '../../functions/shared/entitlement';
import RowGroup from '../settings/RowGroup';
import ListRow from '../ui/ListRow';

/** The queues that the role of `member` gives access to. */
export default function StaffLinks({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isStaff(member)) return null;

  return (
    <RowGroup>
      <ListRow
        icon="file-tray-full-outline"
        label={t('review.queue')}
        onPress={() => navigation.navigate('ReviewQueue')}
      />
      {member.role === 'moderator' && (
        <ListRow
          icon="shield-checkmark-outline"
          label={t('profile.moderation')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </RowGroup>
  );
}
