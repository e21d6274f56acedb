import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { openStoreSubscriptions } from '../../services/billing/subscription';
import Button from '../ui/Button';

/** Opens the store's subscriptions page. It renders nothing for a member who has never subscribed. */
export default function ManageSubscriptionButton() {
  const { t } = useTranslation();
  const { tier } = useMember();
  const { runAction: manageSubscription } = useAction(openStoreSubscriptions);
  if (tier !== 'pro') return null;

  return <Button variant="link" label={t('billing.manage')} onPress={manageSubscription} />;
}
