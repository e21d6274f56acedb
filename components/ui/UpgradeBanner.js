import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from './Banner';

/** Says in `message` what needs Pro on a screen that stays readable, and leads to the paywall. */
export default function UpgradeBanner(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('states.upgrade'), onPress: () => navigation.navigate('Paywall') };

  return <Banner icon="lock-closed" color="pro" action={action} {...props} />;
}
