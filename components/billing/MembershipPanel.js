import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlanDescription } from '../../hooks/billing/usePlanDescription';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import ManageSubscriptionButton from './ManageSubscriptionButton';
import PlanCard from './PlanCard';

/** Replaces the offer once the member has Pro. */
export default function MembershipPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planDescription = usePlanDescription();

  return (
    <>
      <PlanCard label={planDescription}>
        <Icon name="checkmark-circle" size={26} color="success" />
      </PlanCard>
      <Button variant="pro" label={t('billing.continue')} onPress={navigation.goBack} />
      <ManageSubscriptionButton />
    </>
  );
}
