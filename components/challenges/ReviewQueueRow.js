import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { getImages } from '../../functions/shared/images';
import { useChallenge } from '../../hooks/challenges/useChallenges';
import { useProfile } from '../../hooks/useProfile';
import { formatWaitingTime } from '../../utils/challenges/challengeText';
import NameText from '../ui/NameText';
import Text from '../ui/Text';
import ThumbnailCard from './ThumbnailCard';

function ReviewQueueRow({ submission, position, total, nowMs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useLocale();
  const profile = useProfile(submission.userId);
  const { data: challenge } = useChallenge(submission.challengeId);
  const isClaimed = submission.state === 'in_review';

  return (
    <ThumbnailCard
      thumbUrl={getImages(submission)[0]?.thumbUrl}
      onPress={() =>
        navigation.navigate('SubmissionReview', { submissionId: submission.id, position, total })
      }
    >
      <NameText variant="label">
        {profile === null ? t('members.former') : (profile?.displayName ?? '')}
      </NameText>
      <NameText variant="caption" color="secondary">
        {getLocalizedText(challenge, 'title')}
      </NameText>
      <Text variant="caption" color={isClaimed ? 'accent' : 'muted'}>
        {isClaimed ? t('review.continue') : formatWaitingTime(t, nowMs - submission.submittedAt)}
      </Text>
    </ThumbnailCard>
  );
}

export default memo(ReviewQueueRow);
