import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { getImages } from '../../functions/shared/images';
import { isolateText } from '../../utils/bidi';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import ScoreMarks from './ScoreMarks';
import ThumbnailCard from './ThumbnailCard';

function SubmissionResult({ submission }) {
  const { t } = useTranslation();

  if (!submission) return <Tag color="muted" label={t('challenges.notEntered')} />;
  if (submission.state === 'reviewed') return <ScoreMarks score={submission.score} />;
  return <Tag label={t(`challenges.states.${submission.state}`)} />;
}

export default function PastChallengeRow({ challenge }) {
  const navigation = useNavigation();
  const { getLocalizedText, formatDate } = useLocale();
  const { submission } = challenge;

  return (
    <ThumbnailCard
      thumbUrl={getImages(submission)[0]?.thumbUrl ?? challenge.coverUrl}
      onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}
    >
      <Text variant="label" numberOfLines={2}>
        {isolateText(getLocalizedText(challenge, 'title'))}
      </Text>
      <Row isWrapping>
        <Text variant="caption" color="muted">
          {formatDate(challenge.closesAt)}
        </Text>
        <SubmissionResult submission={submission} />
      </Row>
    </ThumbnailCard>
  );
}
