import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { normalizeEmail } from '../../functions/shared/text';
import { requestSignInCode } from '../../services/accounts/authentication';

/** Returns a request that emails a code to the address in `emailInput` and opens the screen to enter it. */
export function useSignInCodeRequest(emailInput) {
  const navigation = useNavigation();
  const { firebase } = useServices();
  const { locale } = useLocale();

  return async function requestCode() {
    if (!emailInput.validateInput()) return;
    const email = normalizeEmail(emailInput.value);
    await requestSignInCode(firebase, { email, locale });
    navigation.navigate('SignInCode', { email });
  };
}
