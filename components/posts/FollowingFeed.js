import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '../ui/EmptyState';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import Row from '../ui/Row';
import PostFeed from './PostFeed';
import PostFeedSkeleton from './PostFeedSkeleton';
import SpaceChips from './SpaceChips';

/** The posts of the spaces that the member follows. `follows` is the result of useFollows. */
export default function FollowingFeed({ follows: { query, followedSpaceIds } }) {
  const { t } = useTranslation();
  const filter = useMemo(() => ({ spaceIds: followedSpaceIds }), [followedSpaceIds]);

  if (!followedSpaceIds) return <QueryPlaceholder query={query} skeleton={<PostFeedSkeleton />} />;

  const noFollowsState = (
    <EmptyState title={t('posts.following.emptyTitle')} message={t('posts.following.emptyMessage')}>
      <Row isWrapping style={styles.spaces}>
        <SpaceChips />
      </Row>
    </EmptyState>
  );

  return <PostFeed filter={filter} emptyState={followedSpaceIds.length === 0 ? noFollowsState : undefined} />;
}

const styles = StyleSheet.create({
  spaces: { justifyContent: 'center' },
});
