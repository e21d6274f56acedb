import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VERSION_NOTE_MAX_LENGTH } from '../../functions/shared/postVersions';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useOutbox } from '../../hooks/useOutbox';
import { playSuccessHaptic } from '../../services/device/haptics';
import AttachmentGrid from '../images/AttachmentGrid';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import DraftStatus from '../ui/DraftStatus';
import ErrorText from '../ui/ErrorText';
import Field from '../ui/Field';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import Text from '../ui/Text';
import CurrentImagePicker from './CurrentImagePicker';

const EMPTY_DRAFT = { attachments: [], note: '' };

/** Queues the next version of `post`. The form is a draft, so leaving it loses nothing. */
export default function VersionForm({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { draft, saveStatus, getDraft, updateDraft, clearDraft } = useDraft(
    `version:${post.id}`,
    EMPTY_DRAFT,
  );
  const [isPreparing, setIsPreparing] = useState(false);
  const [isImageMissing, setIsImageMissing] = useState(false);
  const isNoteTooLong = draft.note.length > VERSION_NOTE_MAX_LENGTH;

  const { runAction: publishVersion } = useAction(async () => {
    const { attachments, note } = getDraft();
    const hasNewImage = attachments.some(({ fileName }) => fileName);
    setIsImageMissing(!hasNewImage);
    if (!hasNewImage || isNoteTooLong) return;

    await outbox.enqueueItem({
      type: 'addPostVersion',
      targetKey: `version:${post.id}`,
      payload: { postId: post.id, note: note.trim() },
      attachments,
    });
    clearDraft();
    playSuccessHaptic();
    // Without a version or a comment in its params, the post shows its newest version.
    navigation.popTo('PostDetail', { postId: post.id });
  });

  function changeAttachments(attachments) {
    setIsImageMissing(false);
    updateDraft({ attachments });
  }

  const publishButton = (
    <Button
      isCompact
      label={t('comments.versions.publish')}
      disabled={isPreparing}
      onPress={publishVersion}
    />
  );

  return (
    <Screen isModal title={t('comments.versions.formTitle')} actions={publishButton}>
      <ScrollContent>
        <Text variant="label" color="secondary">
          {t('comments.versions.newImages', { version: post.version + 1 })}
        </Text>
        <AttachmentGrid
          attachments={draft.attachments}
          onChange={changeAttachments}
          onPreparingChange={setIsPreparing}
        />
        {isImageMissing && <ErrorText>{t('comments.versions.imageRequired')}</ErrorText>}
        {post.imageUrls.length > 1 && (
          <CurrentImagePicker
            post={post}
            attachments={draft.attachments}
            disabled={isPreparing}
            onChange={changeAttachments}
          />
        )}
        <Field
          multiline
          label={t('comments.versions.noteLabel')}
          placeholder={t('comments.versions.notePlaceholder')}
          value={draft.note}
          onChangeText={(note) => updateDraft({ note })}
          characterLimit={VERSION_NOTE_MAX_LENGTH}
          minHeight={104}
          error={isNoteTooLong && t('comments.versions.noteTooLong')}
        />
        <Banner icon="layers-outline" message={t('comments.versions.formMessage')} />
        <DraftStatus saveStatus={saveStatus} />
      </ScrollContent>
    </Screen>
  );
}
