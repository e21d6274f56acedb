import { useTranslation } from 'react-i18next';

import { useClips } from '../../hooks/learn/useCatalogue';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import { CoverListSkeleton } from './CardSkeletons';
import ClipCard from './ClipCard';

// The key keeps the list from recycling a card, and its player, for another clip.
const renderClip = ({ item }) => <ClipCard key={item.id} clip={item} />;

export default function ClipList() {
  const { t } = useTranslation();

  return (
    <PagedList
      query={useClips()}
      renderItem={renderClip}
      skeleton={<CoverListSkeleton />}
      emptyState={<EmptyState title={t('learn.clip.emptyTitle')} message={t('learn.clip.emptyMessage')} />}
    />
  );
}
