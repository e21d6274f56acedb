import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { isValidCommentBody } from '../../functions/shared/comments';
import { COMMENT_MAX_LENGTH } from '../../functions/shared/limits';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { getErrorMessage } from '../../hooks/useOverlays';
import { replaceCachedComment } from '../../services/comments/commentCache';
import { updateComment } from '../../services/comments/comments';
import Button from '../ui/Button';
import Field from '../ui/Field';
import Row from '../ui/Row';

/** The sheet that edits `comment`. The edit is a draft, so closing the sheet by accident loses nothing. */
export default function CommentEditor({ comment, onClose }) {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const { functions } = useServices().firebase;
  const { draft, updateDraft, clearDraft } = useDraft(`commentEdit:${comment.id}`, { body: comment.body });

  function finishEditing() {
    clearDraft();
    onClose();
  }

  const saving = useAction(
    async () => {
      replaceCachedComment(queryClient, await updateComment(functions, comment, draft.body));
      finishEditing();
    },
    // The field shows the error.
    { onError: () => {} },
  );

  return (
    <View style={styles.editor}>
      <Field
        isLabelHidden
        multiline
        autoFocus
        label={t('comments.editLabel')}
        value={draft.body}
        onChangeText={(body) => updateDraft({ body })}
        characterLimit={COMMENT_MAX_LENGTH}
        minHeight={96}
        inputStyle={styles.input}
        error={saving.error && getErrorMessage(t, saving.error)}
      />
      <Row>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={finishEditing}
          style={styles.button}
        />
        <Button
          label={t('common.save')}
          disabled={!isValidCommentBody(draft.body)}
          isLoading={saving.isRunning}
          onPress={saving.runAction}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
  input: { maxHeight: 180 },
});
