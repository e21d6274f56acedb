import { useIsFocused } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useThread } from '../../context/ThreadContext';
import { useBackButton } from '../../hooks/useBackButton';
import CommentComposer from './CommentComposer';
import LockedComposer from './LockedComposer';
import PinnedCritiquePanel from './PinnedCritiquePanel';

/** The bottom of the post's screen: the selected pin's critique, or else the composer. */
export default function ThreadFooter({ post, thread }) {
  const { canComment } = useThread();
  const { target, pinSelection, pinPlacement, scroll, version, selectVersion, highlightComment } = thread;
  const { selectedComment, numberedPins, stepSelection, clearSelection } = pinSelection;

  function getBackHandler() {
    if (selectedComment) return clearSelection;
    // A placed pin is part of the stored draft, so leaving the screen does not lose it.
    return target.isPinRequested ? target.clearTarget : null;
  }
  useBackButton(useIsFocused() ? getBackHandler() : null);

  function showQueuedComment(commentId) {
    Keyboard.dismiss();
    if (target.version !== version) selectVersion(target.version);
    scroll.scrollToComment(commentId);
  }

  if (selectedComment) {
    return (
      <PinnedCritiquePanel
        comment={selectedComment}
        onStep={numberedPins.length > 1 ? stepSelection : undefined}
        onShowThread={() => highlightComment(selectedComment.id)}
        onClose={clearSelection}
      />
    );
  }
  if (!canComment) return <LockedComposer />;
  return (
    <CommentComposer
      key={pinPlacement.composerKey}
      post={post}
      target={target}
      onRequestPin={pinPlacement.startPlacement}
      onQueued={showQueuedComment}
    />
  );
}
