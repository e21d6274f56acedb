import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isValidCommentBody } from '../../functions/shared/comments';
import { COMMENT_MAX_LENGTH } from '../../functions/shared/limits';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useOutbox } from '../../hooks/useOutbox';
import { buildCommentItem, getCommentDraftKey } from '../../services/comments/unsentComments';
import BottomBar from '../ui/BottomBar';
import ComposerInput from '../ui/ComposerInput';
import DraftStatus from '../ui/DraftStatus';
import ErrorText from '../ui/ErrorText';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import ComposerTarget from './ComposerTarget';
import TopicPrompt from './TopicPrompt';

// On a shorter phone, or with larger text, the keyboard and a growing input leave no room for the prompt.
const TALL_WINDOW_HEIGHT = 700;

/** Writes a comment on `post` for the `target` of useCommentTarget. Omit `onRequestPin` without images. */
export default function CommentComposer({ post, target, onRequestPin, onQueued }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { draft, saveStatus, getDraft, updateDraft, clearDraft } = useDraft(getCommentDraftKey(post.id), {
    body: '',
  });
  const [isFocused, setIsFocused] = useState(false);
  const { kind, version, pin, parent, hasPinMode } = target;
  const excessLength = draft.body.trim().length - COMMENT_MAX_LENGTH;
  const { height, fontScale } = useWindowDimensions();
  const canShowPrompt = height / fontScale >= TALL_WINDOW_HEIGHT || draft.body === '';
  const hasPrompt = kind === 'critique' && (isFocused || Boolean(pin)) && canShowPrompt;

  // Choosing a point or a comment opens the keyboard; restoring one from the draft does not.
  const inputRef = useRef(null);
  useEffect(() => {
    if (target.isNewlyChosen) inputRef.current.focus();
  }, [target.isNewlyChosen, pin, parent]);

  const { runAction: sendComment } = useAction(async () => {
    const body = getDraft().body.trim();
    if (!isValidCommentBody(body)) return;

    const thread = { parentId: parent?.id, threadId: parent?.threadId };
    const commentId = await outbox.enqueueItem(
      buildCommentItem({ postId: post.id, kind, body, version, pin, ...thread }),
    );
    clearDraft();
    target.clearTarget();
    onQueued(commentId);
  });

  return (
    <BottomBar style={styles.bar}>
      {hasPrompt && <TopicPrompt topics={post.feedbackTopics} />}
      <ComposerTarget target={target} hasVersions={post.version > 1} />
      <Row style={styles.inputRow}>
        {onRequestPin && !parent && !hasPinMode && (
          <IconButton
            icon="locate-outline"
            color="accent"
            label={t('comments.addPin')}
            onPress={onRequestPin}
            style={styles.pinButton}
          />
        )}
        <ComposerInput
          ref={inputRef}
          label={t('comments.inputLabel')}
          placeholder={t(`comments.placeholders.${pin ? 'pin' : kind}`)}
          value={draft.body}
          onChangeText={(body) => updateDraft({ body })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <IconButton
          isFilled
          icon="arrow-up"
          label={t('common.send')}
          disabled={!isValidCommentBody(draft.body)}
          onPress={sendComment}
        />
      </Row>
      {excessLength > 0 && <ErrorText>{t('comments.tooLong', { count: excessLength })}</ErrorText>}
      {saveStatus === 'failed' && <DraftStatus saveStatus={saveStatus} />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs },
  inputRow: { alignItems: 'flex-end' },
  pinButton: { marginStart: -SPACING.sm, marginEnd: -SPACING.xs },
});
