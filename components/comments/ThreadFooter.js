import { Keyboard } from 'react-native';

import { useThread } from '../../context/ThreadContext';
import CommentComposer from './CommentComposer';
import LockedComposer from './LockedComposer';
import PinnedCritiquePanel from './PinnedCritiquePanel';

/** The bottom of the post's screen: the selected pin's critique, or else the composer. */
export default function ThreadFooter({ post, thread }) {
  const { canComment } = useThread();
  const { images, target, pinSelection, scroll, version, selectVersion, highlightComment } = thread;
  const { selectedComment, numberedPins, stepSelection, clearSelection } = pinSelection;

  function requestPin() {
    Keyboard.dismiss();
    target.requestPin();
    scroll.scrollToImages();
  }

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
      post={post}
      target={target}
      onRequestPin={images.length > 0 ? requestPin : undefined}
      onQueued={showQueuedComment}
    />
  );
}
