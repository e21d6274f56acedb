import { useTranslation } from 'react-i18next';

import { useProfile } from '../useProfile';

/** Returns the name to put in a sentence about `authorId`. It is empty while the profile loads. */
export function useAuthorName(authorId) {
  const { t } = useTranslation();
  const profile = useProfile(authorId);
  return profile === null ? t('members.former') : (profile?.displayName ?? '');
}
