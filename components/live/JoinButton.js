import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { canAccess } from '../../functions/shared/entitlement';
import { useAction } from '../../hooks/useAction';
import { openSessionStream } from '../../services/live/sessions';
import Button from '../ui/Button';

export default function JoinButton({ session, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firestore } = useServices().firebase;
  const isLocked = !canAccess(useMember(), session);
  const { runAction: joinSession, isRunning } = useAction(() => openSessionStream(firestore, session.id));

  if (isLocked) {
    const openPaywall = () => navigation.navigate('Paywall');
    return (
      <Button variant="pro" icon="lock-closed" label={t('live.join')} onPress={openPaywall} {...props} />
    );
  }
  return <Button label={t('live.join')} isLoading={isRunning} onPress={joinSession} {...props} />;
}
