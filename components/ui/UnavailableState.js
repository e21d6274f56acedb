import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/** Replaces a screen's content that is deleted, missing or forbidden, and offers to go back. */
export default function UnavailableState(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('common.back'), variant: 'secondary', onPress: () => navigation.goBack() };

  return <EmptyState color="muted" action={action} {...props} />;
}
