import { useTranslation } from 'react-i18next';

import Tag from './Tag';

export default function ProTag({ isLocked = true, style }) {
  const { t } = useTranslation();
  return (
    <Tag label={t('common.pro')} icon={isLocked ? 'lock-closed' : undefined} color="pro" style={style} />
  );
}
