import ForgotPasswordScreen from '../../pages/accounts/ForgotPasswordScreen';
import LegalScreen from '../../pages/accounts/LegalScreen';
import OnboardingLanguageScreen from '../../pages/accounts/OnboardingLanguageScreen';
import OnboardingNameScreen from '../../pages/accounts/OnboardingNameScreen';
import SignInCodeScreen from '../../pages/accounts/SignInCodeScreen';
import SignInScreen from '../../pages/accounts/SignInScreen';
import SignUpScreen from '../../pages/accounts/SignUpScreen';

export default {
  routes: [
    { name: 'SignIn', component: SignInScreen, statuses: ['signedOut'] },
    { name: 'SignUp', component: SignUpScreen, statuses: ['signedOut'] },
    { name: 'SignInCode', component: SignInCodeScreen, statuses: ['signedOut'] },
    { name: 'ForgotPassword', component: ForgotPasswordScreen, statuses: ['signedOut'] },
    { name: 'OnboardingLanguage', component: OnboardingLanguageScreen, statuses: ['onboarding'] },
    { name: 'OnboardingName', component: OnboardingNameScreen, statuses: ['onboarding'] },
    { name: 'Legal', component: LegalScreen, statuses: ['signedOut', 'onboarding', 'active', 'restricted'] },
  ],
};
