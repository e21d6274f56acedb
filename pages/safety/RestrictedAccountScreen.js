import { useTranslation } from 'react-i18next';

import SuspensionNotice from '../../components/safety/SuspensionNotice';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { useMember } from '../../context/AccountContext';

/** Replaces the whole app while the account is suspended, and until a deleted one is signed out. */
export default function RestrictedAccountScreen() {
  const { t } = useTranslation();
  const { status, suspensionReason } = useMember();

  return (
    <Screen title={t('common.appName')} onBack={null}>
      <ScrollContent>
        {status === 'deleted' ? (
          <EmptyState
            icon="trash-outline"
            title={t('deletion.progressTitle')}
            message={t('deletion.progressMessage')}
          />
        ) : (
          <SuspensionNotice reason={suspensionReason} />
        )}
      </ScrollContent>
    </Screen>
  );
}
