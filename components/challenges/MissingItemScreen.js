import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DetailSkeleton from '../ui/DetailSkeleton';
import EmptyState from '../ui/EmptyState';
import QueryBoundary from '../ui/QueryBoundary';
import Screen from '../ui/Screen';

/** The screen of a `query` that has no item: loading, offline, failed, or not found (`notFoundTitle`). */
export default function MissingItemScreen({ query, notFoundTitle, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backAction = { label: t('common.back'), variant: 'secondary', onPress: () => navigation.goBack() };

  return (
    <Screen {...screenProps}>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {() => <EmptyState icon="trophy-outline" title={notFoundTitle} action={backAction} />}
      </QueryBoundary>
    </Screen>
  );
}
