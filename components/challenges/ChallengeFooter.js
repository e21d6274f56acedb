import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHasSubmissionDraft } from '../../hooks/challenges/useHasSubmissionDraft';
import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';

/** The Submit control. `blocker` is the result of getSubmissionBlocker. */
export default function ChallengeFooter({ challengeId, blocker, hasSubmission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useHasSubmissionDraft(challengeId);
  const openForm = () => navigation.navigate('SubmitChallenge', { challengeId });

  function getButtonProps() {
    if (blocker === 'proRequired' && !hasSubmission) {
      const onPress = () => navigation.navigate('Paywall');
      return { variant: 'pro', icon: 'lock-closed', label: t('challenges.enterWithPro'), onPress };
    }
    if (blocker && hasDraft) return { variant: 'secondary', label: t('challenges.viewDraft') };
    if (hasDraft) return { label: t('challenges.continueDraft') };
    if (hasSubmission) return blocker ? null : { variant: 'secondary', label: t('challenges.edit') };
    return { label: t('challenges.submit'), disabled: blocker !== null };
  }

  const buttonProps = getButtonProps();
  if (!buttonProps) return null;

  return (
    <BottomBar>
      <Button onPress={openForm} {...buttonProps} />
    </BottomBar>
  );
}
