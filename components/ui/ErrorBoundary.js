import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';

function CrashState({ onRetry, onBack }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="bandage-outline"
      color="danger"
      title={t('states.crashTitle')}
      message={t('states.crashMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    >
      {onBack && <Button variant="link" label={t('common.back')} onPress={onBack} />}
    </EmptyState>
  );
}

/** Confines a rendering error to `children`, so that the rest of the app keeps working. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  // An error before the first screen would otherwise leave the splash screen over the message.
  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashState onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />;
  }
}
