import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CurrentChallengeCard from '../../components/challenges/CurrentChallengeCard';
import FeedChips from '../../components/posts/FeedChips';
import FollowingFeed from '../../components/posts/FollowingFeed';
import NeedsCritiqueFeed from '../../components/posts/NeedsCritiqueFeed';
import PostFeed from '../../components/posts/PostFeed';
import TabScreen from '../../components/shell/TabScreen';
import { useFollows } from '../../hooks/posts/useFollows';
import { ALL_POSTS_FILTER } from '../../services/posts/postFilters';

export default function HomeScreen() {
  const { t } = useTranslation();
  const [feedName, setFeedName] = useState('all');
  // Loads with the screen, so that the Following feed does not start with a round trip of its own.
  const follows = useFollows();

  return (
    <TabScreen
      hasLogo
      title={t('common.appName')}
      headerContent={<FeedChips feedName={feedName} onFeedChange={setFeedName} />}
    >
      {feedName === 'all' && <PostFeed filter={ALL_POSTS_FILTER} header={<CurrentChallengeCard />} />}
      {feedName === 'following' && <FollowingFeed follows={follows} />}
      {feedName === 'needsCritique' && <NeedsCritiqueFeed />}
    </TabScreen>
  );
}
