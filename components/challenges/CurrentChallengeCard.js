import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { useLatestChallenge } from '../../hooks/challenges/useChallenges';
import { useOwnSubmission } from '../../hooks/challenges/useSubmission';
import { useNow } from '../../hooks/useNow';
import { isolateText } from '../../utils/bidi';
import { formatTimeLeft } from '../../utils/challenges/challengeText';
import Text from '../ui/Text';
import ThumbnailCard from './ThumbnailCard';

function getStatusText(t, { submission, unsentItem, remainingMs }) {
  if (unsentItem) return t('challenges.states.unsent');
  if (submission) return t(`challenges.states.${submission.state}`);
  return remainingMs > 0 ? formatTimeLeft(t, remainingMs) : t('challenges.states.closed');
}

function ChallengeCard({ challenge, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useLocale();
  const remainingMs = challenge.closesAt - useNow();
  const { query, unsentItem } = useOwnSubmission(challenge.id);
  const heading = remainingMs > 0 ? t('challenges.thisWeek') : t('challenges.latest');

  return (
    <ThumbnailCard
      thumbUrl={challenge.coverUrl}
      onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}
      style={style}
    >
      <Text variant="caption" color="accent">
        {`${heading} · ${getStatusText(t, { submission: query.data, unsentItem, remainingMs })}`}
      </Text>
      <Text variant="label" numberOfLines={2}>
        {isolateText(getLocalizedText(challenge, 'title'))}
      </Text>
    </ThumbnailCard>
  );
}

/** The latest challenge. It stays after its deadline, since its screen links to the past challenges. */
export default function CurrentChallengeCard({ style }) {
  const { data: challenge } = useLatestChallenge();
  return challenge ? <ChallengeCard challenge={challenge} style={style} /> : null;
}
