import { useTranslation } from 'react-i18next';

import ReauthenticationForm from '../../components/accounts/ReauthenticationForm';
import DeletionChoice from '../../components/deletion/DeletionChoice';
import BottomBar from '../../components/ui/BottomBar';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Text from '../../components/ui/Text';
import { useAccountDeletion } from '../../hooks/deletion/useAccountDeletion';

function StepScreen({ footerAction, children }) {
  const { t } = useTranslation();
  const footer = footerAction && (
    <BottomBar>
      <Button {...footerAction} />
    </BottomBar>
  );

  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { step, setStep, deletesContent, setDeletesContent, submitDeletion, isDeleting } =
    useAccountDeletion();

  if (step === 'choice') {
    return (
      <StepScreen key={step}>
        <DeletionChoice deletesContent={deletesContent} onChange={setDeletesContent} />
        {/* After the choice and not in a footer, so that a small phone cannot hide the choice. */}
        <Button label={t('deletion.continue')} onPress={() => setStep('identity')} />
      </StepScreen>
    );
  }

  if (step === 'identity') {
    return (
      <StepScreen key={step}>
        <Text role="heading" variant="title">
          {t('deletion.identityTitle')}
        </Text>
        <Text color="secondary">{t('deletion.identityMessage')}</Text>
        <ReauthenticationForm onAuthenticated={() => setStep('confirmation')} />
      </StepScreen>
    );
  }

  return (
    <StepScreen
      key={step}
      footerAction={{
        label: t('deletion.confirm'),
        variant: 'danger',
        icon: 'trash-outline',
        isLoading: isDeleting,
        onPress: submitDeletion,
      }}
    >
      <EmptyState
        icon="warning-outline"
        color="danger"
        title={t('deletion.confirmTitle')}
        message={t(deletesContent ? 'deletion.confirmDeleteMessage' : 'deletion.confirmKeepMessage')}
      />
    </StepScreen>
  );
}
