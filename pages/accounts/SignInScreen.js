import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CredentialFields from '../../components/accounts/CredentialFields';
import FormFeedback from '../../components/accounts/FormFeedback';
import RequestCodeButton from '../../components/accounts/RequestCodeButton';
import SignInHero from '../../components/accounts/SignInHero';
import StatusBarScrim from '../../components/accounts/StatusBarScrim';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import ScrollContent from '../../components/ui/ScrollContent';
import Text from '../../components/ui/Text';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useFormRequests } from '../../hooks/accounts/useFormRequests';
import { useSignInCodeRequest } from '../../hooks/accounts/useSignInCodeRequest';
import { useValidatedInput, validateInputs } from '../../hooks/accounts/useValidatedInput';
import { signInWithPassword } from '../../services/accounts/authentication';
import { getCurrentPasswordError, getEmailError } from '../../utils/accounts/validation';

// From the password's caret to the end of the Sign in button, with one error between them.
const KEYBOARD_CLEARANCE = 170;

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const emailInput = useValidatedInput(getEmailError);
  const passwordInput = useValidatedInput(getCurrentPasswordError);
  const form = useFormRequests({
    async signIn() {
      if (!validateInputs(emailInput, passwordInput)) return;
      await signInWithPassword(firebase, { email: emailInput.value, password: passwordInput.value });
    },
    requestCode: useSignInCodeRequest(emailInput),
  });
  const submitForm = () => form.runRequest('signIn');
  const openWithEmail = (routeName) => navigation.navigate(routeName, { email: emailInput.value });

  return (
    <>
      <ScrollContent bottomOffset={KEYBOARD_CLEARANCE} contentStyle={styles.content}>
        <SignInHero />
        <View style={styles.form}>
          <CredentialFields emailInput={emailInput} passwordInput={passwordInput} onSubmit={submitForm} />
          <FormFeedback {...form.feedbackProps} />
          <Button
            variant="link"
            label={t('accounts.signIn.forgotPassword')}
            onPress={() => openWithEmail('ForgotPassword')}
            style={styles.forgotPassword}
          />
          <Button
            label={t('accounts.signIn.submit')}
            isLoading={form.runningRequestName === 'signIn'}
            onPress={submitForm}
          />
          <RequestCodeButton form={form} />
          <Row isWrapping gap="xs" style={styles.signUp}>
            <Text variant="label" weight="regular" color="secondary">
              {t('accounts.signIn.newMember')}
            </Text>
            <Button
              variant="link"
              label={t('accounts.signIn.signUp')}
              onPress={() => openWithEmail('SignUp')}
            />
          </Row>
        </View>
      </ScrollContent>
      <StatusBarScrim />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  form: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  forgotPassword: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
  signUp: { justifyContent: 'center', marginTop: -SPACING.xs },
});
