import { useTranslation } from 'react-i18next';

import PastChallengeRow from '../../components/challenges/PastChallengeRow';
import { THUMBNAIL_SIZE } from '../../components/challenges/ThumbnailCard';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import SkeletonRows from '../../components/ui/SkeletonRows';
import { RADIUS } from '../../constants/theme';
import { usePastChallenges } from '../../hooks/challenges/useChallenges';

const renderRow = ({ item }) => <PastChallengeRow challenge={item} />;

export default function PastChallengesScreen() {
  const { t } = useTranslation();
  const query = usePastChallenges();

  return (
    <Screen title={t('challenges.past')}>
      <PagedList
        query={query}
        renderItem={renderRow}
        skeleton={<SkeletonRows pictureSize={THUMBNAIL_SIZE} pictureRadius={RADIUS.thumbnail} />}
        emptyState={
          <EmptyState
            icon="trophy-outline"
            title={t('challenges.pastEmptyTitle')}
            message={t('challenges.pastEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
