import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { MESSAGE_MAX_LENGTH } from '../../functions/shared/limits';
import { isBlank } from '../../functions/shared/text';
import { useDraft } from '../../hooks/useDraft';
import ComposerInput from '../ui/ComposerInput';
import ErrorText from '../ui/ErrorText';
import IconButton from '../ui/IconButton';

const MemoizedInput = memo(ComposerInput);

const SendButton = memo(function SendButton(props) {
  const { t } = useTranslation();
  return <IconButton isFilled icon="arrow-up" label={t('common.send')} {...props} />;
});

/** Owns the draft's text. `onSend(text, restoreText)` gets it once, however often Send is tapped. */
export default function ComposerRow({
  conversationId,
  hasAttachments,
  attachButton,
  recordButton,
  recordingBar,
  onSend,
}) {
  const { t } = useTranslation();
  const { draft, saveStatus, getDraft, updateDraft, clearDraft } = useDraft(`messageText:${conversationId}`, {
    text: '',
  });
  const excessLength = draft.text.trim().length - MESSAGE_MAX_LENGTH;
  const canSend = !recordingBar && (hasAttachments || !isBlank(draft.text));

  const changeText = useCallback(
    (text) => (text ? updateDraft({ text }) : clearDraft()),
    [updateDraft, clearDraft],
  );
  const sendDraft = useCallback(() => {
    onSend(getDraft().text, (unsentText) => updateDraft(({ text }) => ({ text: unsentText + text })));
    clearDraft();
  }, [onSend, getDraft, updateDraft, clearDraft]);

  return (
    <>
      {excessLength > 0 && <ErrorText>{t('chat.tooLong', { count: excessLength })}</ErrorText>}
      {saveStatus === 'failed' && <ErrorText>{t('common.draftNotSaved')}</ErrorText>}
      <View style={styles.row}>
        {/* The input stays mounted under the recording bar, so the keyboard does not move the button. */}
        <View collapsable={false} aria-hidden={Boolean(recordingBar)} style={styles.fields}>
          {attachButton}
          <MemoizedInput
            label={t('chat.messageLabel')}
            placeholder={t('chat.messagePlaceholder')}
            value={draft.text}
            onChangeText={changeText}
          />
        </View>
        {recordingBar}
        {/* Both stay mounted, so that the first keystroke costs as little as the others. */}
        <View style={canSend && styles.hidden}>{recordButton}</View>
        <View style={!canSend && styles.hidden}>
          <SendButton disabled={excessLength > 0} onPress={sendDraft} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginStart: -SPACING.sm },
  fields: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  hidden: { display: 'none' },
});
