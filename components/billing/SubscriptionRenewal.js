import { useAccount, useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useOnForeground } from '../../hooks/useOnForeground';
import { renewSubscription } from '../../services/billing/subscription';

/** Renders nothing. A failure stays silent: the next foreground tries again, and Restore shows the reason. */
export default function SubscriptionRenewal() {
  const services = useServices();
  const account = useAccount();
  const member = useMember();

  useOnForeground(() => renewSubscription(services, account, member).catch(() => {}));
  return null;
}
