import { useCallback, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useDraft } from '../useDraft';

const EMPTY_TARGET = { kind: null, pin: null, parent: null };

/**
 * Holds what the next comment is attached to: a `pin` on an image, or a `parent` comment. It is a draft of
 * its own, apart from the text, so that typing re-renders only the composer.
 */
export function useCommentTarget(post, version) {
  const { uid } = useAccount();
  const { draft, updateDraft, clearDraft } = useDraft(`commentTarget:${post.id}`, EMPTY_TARGET);
  const [isPinRequested, setIsPinRequested] = useState(false);
  const [restoredDraft] = useState(draft);
  const defaultKind = post.kind === 'work' && post.authorId !== uid ? 'critique' : 'reply';

  const setTarget = useCallback(
    (target) => {
      setIsPinRequested(false);
      updateDraft({ ...EMPTY_TARGET, ...target });
    },
    [updateDraft],
  );

  const setParent = useCallback(
    ({ id, parentId, authorId, body, version: parentVersion }) =>
      setTarget({ parent: { id, threadId: parentId ?? id, authorId, body, version: parentVersion } }),
    [setTarget],
  );

  const clearTarget = useCallback(() => {
    setIsPinRequested(false);
    clearDraft();
  }, [clearDraft]);

  const requestPin = useCallback(() => {
    setTarget({ kind: 'critique' });
    setIsPinRequested(true);
  }, [setTarget]);

  return {
    kind: draft.parent ? 'reply' : (draft.kind ?? defaultKind),
    pin: draft.pin,
    parent: draft.parent,
    /** A pin or a parent keeps the comment on its own version, whichever one is on screen. */
    version: (draft.pin ?? draft.parent)?.version ?? version,
    isNewlyChosen: draft !== restoredDraft && Boolean(draft.pin ?? draft.parent),
    isPinRequested,
    hasPinMode: isPinRequested || Boolean(draft.pin),
    /** True while a tap on the image on screen places or moves the pin. */
    isPlacingPin: isPinRequested || draft.pin?.version === version,
    setKind: (kind) => setTarget({ kind }),
    setPin: (pin) => setTarget({ kind: 'critique', pin: { ...pin, version } }),
    setParent,
    requestPin,
    clearTarget,
  };
}
