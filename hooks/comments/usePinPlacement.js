import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { VERSION_PIN_MAX_COUNT } from '../../functions/shared/comments';
import { moveCommentToDraft } from '../../services/comments/unsentComments';
import { useOverlays } from '../useOverlays';

/**
 * Places a new pin on `images`. `startPlacement()` asks for a point, and `repinComment(item)` first returns
 * the text of that outbox item to the composer; both are undefined without images. `composerKey` changes
 * when the composer must read its draft again.
 */
export function usePinPlacement({ images, target, pinSelection, scroll }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast } = useOverlays();
  const [composerKey, setComposerKey] = useState(0);
  const { requestPin } = target;
  const { numberedPins, clearSelection } = pinSelection;
  const { scrollToImages } = scroll;
  const isPinLimitReached = numberedPins.at(-1)?.number >= VERSION_PIN_MAX_COUNT;

  const startPlacement = useCallback(() => {
    if (isPinLimitReached) {
      showToast(t('refusals.pinLimitReached'), { tone: 'primary' });
      return;
    }
    Keyboard.dismiss();
    requestPin();
    scrollToImages();
  }, [isPinLimitReached, showToast, t, requestPin, scrollToImages]);

  const repinComment = useCallback(
    async (item) => {
      await moveCommentToDraft(account, item);
      setComposerKey((key) => key + 1);
      clearSelection();
      startPlacement();
    },
    [account, clearSelection, startPlacement],
  );

  function placePin(point) {
    // The server refuses a pin whose image the author has replaced in the meantime.
    target.setPin({ ...point, imageUrl: images[point.imageIndex].url });
    clearSelection();
    scroll.scrollToPin(point);
  }

  return { composerKey, placePin, ...(images.length > 0 && { startPlacement, repinComment }) };
}
