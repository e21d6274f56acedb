import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { IMAGE_MAX_COUNT, SUBMISSION_NOTE_MAX_LENGTH } from '../../functions/shared/limits';
import { useSubmissionForm } from '../../hooks/challenges/useSubmissionForm';
import { getRefusalMessage } from '../../hooks/useOverlays';
import AttachmentGrid from '../images/AttachmentGrid';
import Banner from '../ui/Banner';
import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';
import DraftStatus from '../ui/DraftStatus';
import ErrorText from '../ui/ErrorText';
import Field from '../ui/Field';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import Text from '../ui/Text';
import UserText from '../ui/UserText';
import BriefButton from './BriefButton';

/** `blocker` is the result of getSubmissionBlocker, and can appear while the member types. */
export default function SubmissionForm({ challenge, submission, blocker }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useLocale();
  const { draft, saveStatus, updateDraft, errors, isSending, sendSubmission, discardDraft } =
    useSubmissionForm(challenge.id, submission);
  const [isPreparingImages, setIsPreparingImages] = useState(false);

  const footer = (
    <BottomBar>
      <Button
        label={submission ? t('challenges.saveChanges') : t('challenges.send')}
        isLoading={isSending}
        disabled={blocker !== null || isPreparingImages}
        onPress={sendSubmission}
      />
    </BottomBar>
  );

  return (
    <Screen
      isModal
      title={t('challenges.yourSubmission')}
      actions={<BriefButton challenge={challenge} />}
      footer={footer}
    >
      <ScrollContent>
        {blocker && <Banner icon="alert-circle" color="danger" message={getRefusalMessage(t, blocker)} />}
        <UserText variant="title">{getLocalizedText(challenge, 'title')}</UserText>
        <Text variant="label" color="secondary">
          {t('challenges.images', { total: IMAGE_MAX_COUNT })}
        </Text>
        <AttachmentGrid
          attachments={draft.attachments}
          onChange={(attachments) => updateDraft({ attachments })}
          onPreparingChange={setIsPreparingImages}
        />
        <ErrorText>{errors.images}</ErrorText>
        <Field
          multiline
          label={t('challenges.note')}
          placeholder={t('challenges.notePlaceholder')}
          value={draft.note}
          onChangeText={(note) => updateDraft({ note })}
          characterLimit={SUBMISSION_NOTE_MAX_LENGTH}
          minHeight={140}
          error={errors.note}
        />
        {saveStatus !== 'empty' && (
          <Row isSpread isWrapping>
            <DraftStatus saveStatus={saveStatus} />
            <Button variant="link" label={t('challenges.discardDraft')} onPress={discardDraft} />
          </Row>
        )}
      </ScrollContent>
    </Screen>
  );
}
