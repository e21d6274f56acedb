import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';

/** The Submit control. `blocker` is the result of getSubmissionBlocker. */
export default function ChallengeFooter({ challengeId, blocker, hasSubmission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasSubmission && blocker) return null;

  return (
    <BottomBar>
      {blocker === 'proRequired' ? (
        <Button
          variant="pro"
          icon="lock-closed"
          label={t('challenges.enterWithPro')}
          onPress={() => navigation.navigate('Paywall')}
        />
      ) : (
        <Button
          variant={hasSubmission ? 'secondary' : 'primary'}
          label={hasSubmission ? t('challenges.edit') : t('challenges.submit')}
          disabled={blocker !== null}
          onPress={() => navigation.navigate('SubmitChallenge', { challengeId })}
        />
      )}
    </BottomBar>
  );
}
