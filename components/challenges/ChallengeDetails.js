import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import Artwork from '../ui/Artwork';
import Button from '../ui/Button';
import ScrollContent from '../ui/ScrollContent';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';
import ChallengeBrief from './ChallengeBrief';
import ChallengeHeading from './ChallengeHeading';
import SubmissionSteps from './SubmissionSteps';
import SubmittedWork from './SubmittedWork';
import UnsentSubmission from './UnsentSubmission';

/** Shows the member's work above the brief, or the challenge's cover when there is no work. */
export default function ChallengeDetails({ challenge, phase, submission, unsentItem, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const hasWork = Boolean(submission || unsentItem);

  return (
    <ScrollContent ref={scrollRef}>
      <ChallengeHeading challenge={challenge} phase={phase} />
      {unsentItem && <UnsentSubmission item={unsentItem} isEditable={isEditable} />}
      {submission && unsentItem && <SectionTitle>{t('challenges.sentVersion')}</SectionTitle>}
      {submission && (
        <>
          <SubmissionSteps state={submission.state} />
          {submission.state !== 'reviewed' && (
            <Text variant="caption" color="muted">
              {isEditable ? t('challenges.editableHint') : t('challenges.waitingHint')}
            </Text>
          )}
          <SubmittedWork submission={submission} onRevealPin={() => scrollRef.current.scrollTo({ y: 0 })} />
        </>
      )}
      {!hasWork && challenge.coverUrl ? <Artwork url={challenge.coverUrl} style={styles.cover} /> : null}

      <SectionTitle>{t('challenges.brief')}</SectionTitle>
      <ChallengeBrief challenge={challenge} />
      <Button
        variant="secondary"
        label={t('challenges.past')}
        onPress={() => navigation.navigate('PastChallenges', undefined, { pop: true })}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 / 2, borderRadius: RADIUS.card },
});
