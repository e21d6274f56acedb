import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/** Stands in for content that needs Pro, and leads to the paywall. */
export default function LockedState(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('states.upgrade'),
    variant: 'pro',
    onPress: () => navigation.navigate('Paywall'),
  };

  return <EmptyState icon="lock-closed" color="pro" action={action} {...props} />;
}
