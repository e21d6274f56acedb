import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { SIGN_IN_CODE_LENGTH } from '../../functions/shared/limits';
import { useFormRequests } from '../../hooks/accounts/useFormRequests';
import { useOverlays } from '../../hooks/useOverlays';
import { requestSignInCode, verifySignInCode } from '../../services/accounts/authentication';
import { isRefusal } from '../../services/firebase/errors';
import Button from '../ui/Button';
import CodeInput from './CodeInput';
import FormFeedback from './FormFeedback';
import ResendCodeButton from './ResendCodeButton';

/** Takes the code that was just sent to `email`, and awaits `onVerified({ token, isPasswordRevoked })`. */
export default function CodeForm({ email, onVerified }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { locale } = useLocale();
  const { showToast } = useOverlays();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  // A code works once, so a retry after `onVerified` fails reuses its result.
  const verification = useRef(null);

  const { runRequest, runningRequestName, feedbackProps } = useFormRequests({
    async verifyCode(enteredCode = code) {
      verification.current ??= await verifySignInCode(firebase, { email, code: enteredCode });
      await onVerified(verification.current);
    },
    async resendCode() {
      await requestSignInCode(firebase, { email, locale });
      verification.current = null;
      setCode('');
      setResendCount(resendCount + 1);
      showToast(t('accounts.code.resent'));
    },
  });
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;

  function handleCodeChange(nextCode) {
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) runRequest('verifyCode', nextCode);
  }

  return (
    <>
      <CodeInput
        code={code}
        isInvalid={isComplete && isRefusal(feedbackProps.error)}
        onChange={handleCodeChange}
      />
      <FormFeedback {...feedbackProps} />
      <Button
        label={t('accounts.code.submit')}
        disabled={!isComplete}
        isLoading={runningRequestName === 'verifyCode'}
        onPress={() => runRequest('verifyCode')}
      />
      <ResendCodeButton
        key={resendCount}
        isLoading={runningRequestName === 'resendCode'}
        onPress={() => runRequest('resendCode')}
      />
    </>
  );
}
