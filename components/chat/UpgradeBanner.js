import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner';

/** Tells a member without Pro that they can read their conversations but not write in them. */
export default function UpgradeBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Banner
      icon="lock-closed"
      color="pro"
      message={t('chat.readOnlyWithoutPro')}
      action={{ label: t('chat.getPro'), onPress: () => navigation.navigate('Paywall') }}
      style={style}
    />
  );
}
