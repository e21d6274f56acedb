import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '../../constants/theme';
import { useReviewQueue } from '../../hooks/challenges/useReviewQueue';
import { useNow } from '../../hooks/useNow';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import SkeletonRows from '../ui/SkeletonRows';
import ReviewQueueRow from './ReviewQueueRow';
import { THUMBNAIL_SIZE } from './ThumbnailCard';

export default function SubmissionQueueList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReviewQueue();
  const nowMs = useNow();
  const total = `${query.data?.length}${query.hasNextPage ? '+' : ''}`;

  // This mentor and others change the queue while a submission is open on top of it.
  const refreshQueue = useEffectEvent(() => query.refetch());
  useEffect(() => navigation.addListener('focus', () => refreshQueue()), [navigation]);

  const renderRow = useCallback(
    ({ item, index }) => (
      <ReviewQueueRow submission={item} position={index + 1} total={total} nowMs={nowMs} />
    ),
    [total, nowMs],
  );

  return (
    <PagedList
      query={query}
      renderItem={renderRow}
      skeleton={<SkeletonRows pictureSize={THUMBNAIL_SIZE} pictureRadius={RADIUS.thumbnail} />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          color="success"
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
        />
      }
    />
  );
}
