import { useTranslation } from 'react-i18next';

import { useProfile } from '../useProfile';

/** Returns the name to use for `userId` in a sentence, also while it loads and for a former member. */
export function useMemberName(userId) {
  const { t } = useTranslation();
  const profile = useProfile(userId);
  return profile === null ? t('members.former') : (profile?.displayName ?? t('safety.thisMember'));
}
