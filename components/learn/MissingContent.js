import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../ui/EmptyState';

/** Shown when a link leads to a lesson, course or recording that staff have deleted. */
export default function MissingContent({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="book-outline"
      title={title}
      message={t('learn.missingMessage')}
      action={{ label: t('learn.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Learn' }) }}
    />
  );
}
