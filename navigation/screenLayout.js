import ErrorBoundary from '../components/ui/ErrorBoundary';

/** Options for a screen that slides up. It stays a card, because a native modal would cover the overlays. */
export const MODAL_OPTIONS = { animation: 'slide_from_bottom' };

export function renderScreenLayout({ navigation, children }) {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorBoundary>
  );
}
