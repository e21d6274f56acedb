import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { usePlanDescription } from '../../hooks/billing/usePlanDescription';
import { useAction } from '../../hooks/useAction';
import { openStoreSubscriptions } from '../../services/billing/subscription';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import PlanCard from './PlanCard';

/** Replaces the offer once the member has Pro. */
export default function MembershipPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const planDescription = usePlanDescription();
  const { runAction: manageSubscription } = useAction(openStoreSubscriptions);

  return (
    <>
      <PlanCard label={planDescription}>
        <Icon name="checkmark-circle" size={26} color="success" />
      </PlanCard>
      <Button variant="pro" label={t('billing.continue')} onPress={navigation.goBack} />
      {member.tier === 'pro' && (
        <Button variant="link" label={t('billing.manage')} onPress={manageSubscription} />
      )}
    </>
  );
}
