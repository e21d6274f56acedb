import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { isStaff } from '../../functions/shared/entitlement';

/** Returns one line that says which plan the member has, and until when. */
export function usePlanDescription() {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const member = useMember();

  if (isStaff(member)) return t('billing.plan.staff');
  if (member.tier !== 'pro' || typeof member.proUntil !== 'number') return t('billing.plan.free');
  const date = formatDate(member.proUntil);
  return member.isPro ? t('billing.plan.active', { date }) : t('billing.plan.lapsed', { date });
}
