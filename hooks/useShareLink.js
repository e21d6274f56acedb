import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { createShareUrl } from '../services/links/deepLinks';
import { useOverlays } from './useOverlays';

/** Returns `shareLink({ type: 'post' | 'lesson' | 'session', id, title })`, which opens the share sheet. */
export function useShareLink() {
  const { t } = useTranslation();
  const { showError } = useOverlays();

  return function shareLink({ type, id, title }) {
    const message = `${t('search.shareMessage', { title })}\n${createShareUrl(type, id)}`;
    return Share.share({ message }).catch(showError);
  };
}
