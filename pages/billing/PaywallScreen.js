import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import LegalLinks from '../../components/accounts/LegalLinks';
import BenefitList from '../../components/billing/BenefitList';
import MembershipPanel from '../../components/billing/MembershipPanel';
import OfferPanel from '../../components/billing/OfferPanel';
import PaywallArtwork from '../../components/billing/PaywallArtwork';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Text from '../../components/ui/Text';
import TextSpan from '../../components/ui/TextSpan';
import { SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';

export default function PaywallScreen() {
  const { t } = useTranslation();
  const { isPro } = useMember();

  return (
    <Screen isModal>
      <ScrollContent contentStyle={styles.content}>
        <PaywallArtwork />
        <Text role="heading" variant="display" align="center">
          {isPro ? t('billing.memberHeadline') : t('billing.headline')}{' '}
          <TextSpan color="pro">{t('common.pro')}</TextSpan>
        </Text>
        <BenefitList />
        {isPro ? <MembershipPanel /> : <OfferPanel />}
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
