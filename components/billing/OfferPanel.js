import { useTranslation } from 'react-i18next';

import { RADIUS } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useFormRequests } from '../../hooks/accounts/useFormRequests';
import { useOffer } from '../../hooks/billing/useOffer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { purchaseSubscription, restoreSubscription } from '../../services/billing/subscription';
import { playSuccessHaptic } from '../../services/device/haptics';
import { isolateText } from '../../utils/bidi';
import FormFeedback from '../accounts/FormFeedback';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Skeleton from '../ui/Skeleton';
import Text from '../ui/Text';
import PlanCard from './PlanCard';

function OfferPrice({ offerQuery }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const offer = offerQuery.data;

  if (offer) {
    return (
      <PlanCard label={t(`billing.periods.${offer.period}`)}>
        <Text variant="heading">{isolateText(offer.priceText)}</Text>
      </PlanCard>
    );
  }
  if (offer === null) return <Banner icon="information-circle-outline" message={t('billing.unavailable')} />;
  if (!isOnline) return null;
  if (offerQuery.isError) {
    const action = { label: t('common.retry'), onPress: () => offerQuery.refetch() };
    return (
      <Banner icon="alert-circle-outline" color="danger" message={t('billing.offerFailed')} action={action} />
    );
  }
  return <Skeleton height={54} radius={RADIUS.card} />;
}

/** The price, Subscribe, the renewal terms and Restore. */
export default function OfferPanel() {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const offerQuery = useOffer();
  const isOnline = useIsOnline();
  const { runRequest, runningRequestName, feedbackProps } = useFormRequests({
    async purchaseSubscription() {
      if (await purchaseSubscription(services, account)) playSuccessHaptic();
    },
    restoreSubscription: () => restoreSubscription(services, account),
  });

  return (
    <>
      <OfferPrice offerQuery={offerQuery} />
      <FormFeedback {...feedbackProps} />
      <Button
        variant="pro"
        label={t('billing.subscribe')}
        disabled={!offerQuery.data || !isOnline}
        isLoading={runningRequestName === 'purchaseSubscription'}
        onPress={() => runRequest('purchaseSubscription')}
      />
      {offerQuery.data && (
        <Text variant="caption" color="muted" align="center">
          {t(`billing.renewalTerms.${offerQuery.data.period}`)}
        </Text>
      )}
      <Button
        variant="link"
        label={t('billing.restore')}
        isLoading={runningRequestName === 'restoreSubscription'}
        onPress={() => runRequest('restoreSubscription')}
      />
    </>
  );
}
