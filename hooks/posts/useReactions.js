import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../../context/AccountContext';
import { playTapHaptic } from '../../services/device/haptics';
import { getIsSaved, getLikeState, toggleLike, toggleSave } from '../../services/posts/reactions';
import { useOverlays } from '../useOverlays';

// A reaction changes only when its item enters or leaves the outbox, so one subscription covers it.

export function useLike(post) {
  const account = useAccount();
  const { showError } = useOverlays();
  const likeState = useStore(
    account.outbox.store,
    useShallow(() => getLikeState(account, post)),
  );

  function handleToggle() {
    playTapHaptic();
    toggleLike(account, post).catch(showError);
  }

  return { ...likeState, toggleLike: handleToggle };
}

export function useSave(post) {
  const account = useAccount();
  const { showError } = useOverlays();
  const isSaved = useStore(account.outbox.store, () => getIsSaved(account, post));

  return { isSaved, toggleSave: () => toggleSave(account, post).catch(showError) };
}
