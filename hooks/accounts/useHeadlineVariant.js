import { useWindowDimensions } from 'react-native';

// Under this width the English headlines take an extra line at the display size.
const DISPLAY_VARIANT_MIN_WIDTH = 375;

/** Returns the Text variant for the headline of a sign-in or onboarding screen. */
export function useHeadlineVariant() {
  return useWindowDimensions().width < DISPLAY_VARIANT_MIN_WIDTH ? 'title' : 'display';
}
