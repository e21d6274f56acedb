import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { hasActiveClaim, isClaimedBy } from '../../functions/shared/challenges';
import { getImages } from '../../functions/shared/images';
import { useChallenge } from '../../hooks/challenges/useChallenges';
import { useReviewActions } from '../../hooks/challenges/useReviewActions';
import { useReviewForm } from '../../hooks/challenges/useReviewForm';
import { useNow } from '../../hooks/useNow';
import { formatWaitingTime } from '../../utils/challenges/challengeText';
import PinnedGallery from '../images/PinnedGallery';
import MemberLine from '../members/MemberLine';
import Banner from '../ui/Banner';
import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import StaleDataBanner from '../ui/StaleDataBanner';
import Text from '../ui/Text';
import UserText from '../ui/UserText';
import BriefButton from './BriefButton';
import ReviewFields from './ReviewFields';
import SubmittedWork from './SubmittedWork';

function OwnClaimBanner({ expiresAtMs, onRelease }) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();

  return (
    <Banner
      icon="time-outline"
      message={t('review.claimedUntil', { time: formatTime(expiresAtMs) })}
      action={{ label: t('review.release'), onPress: onRelease }}
    />
  );
}

/** A mentor's view of the submission in `query`: read-only until claimed, then the review form. */
export default function SubmissionReview({ title, query }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const nowMs = useNow();
  const scrollRef = useRef(null);
  const submission = query.data;
  const images = getImages(submission);
  const { data: challenge } = useChallenge(submission.challengeId);
  const form = useReviewForm(submission.id, images);
  const { claimAction, releaseAction, sendAction } = useReviewActions({
    submissionId: submission.id,
    form,
    onInvalid: () => scrollRef.current.scrollToEnd(),
  });

  const isReviewed = submission.state === 'reviewed';
  const hasOwnClaim = isClaimedBy(submission, uid);
  const hasOtherClaim = !hasOwnClaim && hasActiveClaim(submission, nowMs);
  // A claim can time out while the mentor types, so a started draft stays on screen.
  const hasForm = hasOwnClaim || form.saveStatus !== 'empty';

  const footer = !isReviewed && (
    <BottomBar>
      {hasOwnClaim ? (
        <Button label={t('review.send')} isLoading={sendAction.isRunning} onPress={sendAction.runAction} />
      ) : (
        <Button
          label={t('review.start')}
          isLoading={claimAction.isRunning}
          disabled={hasOtherClaim}
          onPress={claimAction.runAction}
        />
      )}
    </BottomBar>
  );

  return (
    <Screen title={title} actions={challenge && <BriefButton challenge={challenge} />} footer={footer}>
      <StaleDataBanner query={query} />
      <ScrollContent ref={scrollRef}>
        <MemberLine
          userId={submission.userId}
          caption={
            isReviewed
              ? t('challenges.states.reviewed')
              : formatWaitingTime(t, nowMs - submission.submittedAt)
          }
        />
        {hasOtherClaim && <Banner icon="lock-closed-outline" message={t('refusals.alreadyClaimed')} />}
        {isReviewed ? (
          <SubmittedWork submission={submission} onRevealPin={() => scrollRef.current.scrollTo({ y: 0 })} />
        ) : (
          <>
            <PinnedGallery
              images={images}
              pins={form.pins}
              selectedPinId={form.selectedPinId}
              onSelectPin={form.selectPin}
              onAddPin={hasOwnClaim ? form.addPin : undefined}
              horizontalMargin={SPACING.lg}
            />
            {submission.note ? <UserText color="secondary">{submission.note}</UserText> : null}
            {hasForm && <ReviewFields form={form} />}
            {hasOwnClaim && (
              <OwnClaimBanner expiresAtMs={submission.claimExpiresAt} onRelease={releaseAction.runAction} />
            )}
            {!hasOwnClaim && !hasOtherClaim && (
              <Text variant="caption" color="muted">
                {t('review.startHint')}
              </Text>
            )}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
