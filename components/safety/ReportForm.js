import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { REPORT_NOTE_MAX_LENGTH } from '../../functions/shared/limits';
import { REPORT_REASONS } from '../../functions/shared/safety';
import { useBlocking } from '../../hooks/safety/useBlocking';
import { useReportForm } from '../../hooks/safety/useReportForm';
import Button from '../ui/Button';
import Field from '../ui/Field';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';
import ChoiceRow from './ChoiceRow';

const REASON_ICONS = {
  spam: 'megaphone-outline',
  abuse: 'sad-outline',
  objectionable: 'eye-off-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

function ReasonRow({ reason, ...props }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={REASON_ICONS[reason]}
      label={t(`safety.reasons.${reason}`)}
      style={styles.row}
      {...props}
    />
  );
}

function ReasonStep({ targetType, onSelect }) {
  const { t } = useTranslation();

  return (
    <View>
      <Text color="secondary" style={styles.intro}>
        {t(targetType === 'user' ? 'safety.report.memberIntro' : 'safety.report.contentIntro')}
      </Text>
      {REPORT_REASONS.map((reason) => (
        <ReasonRow
          key={reason}
          reason={reason}
          description={t(`safety.report.reasonHints.${reason}`)}
          onPress={() => onSelect(reason)}
        />
      ))}
    </View>
  );
}

function NoteStep({ form, authorId }) {
  const { t } = useTranslation();
  const { getMemberName, isBlocked } = useBlocking();
  const changeButton = (
    <Button variant="link" label={t('safety.report.changeReason')} onPress={() => form.setReason(null)} />
  );

  return (
    <View style={styles.form}>
      <ReasonRow reason={form.reason} trailing={changeButton} />
      <Field
        label={t('safety.report.noteLabel')}
        placeholder={t('safety.report.notePlaceholder')}
        value={form.note}
        onChangeText={form.setNote}
        characterLimit={REPORT_NOTE_MAX_LENGTH}
        error={form.noteError}
        multiline
        inputStyle={styles.note}
      />
      {authorId && !isBlocked(authorId) ? (
        <ChoiceRow
          role="checkbox"
          icon="ban-outline"
          label={t('safety.report.alsoBlock', { name: getMemberName(authorId) })}
          isChecked={form.blocksAuthor}
          onPress={() => form.setBlocksAuthor(!form.blocksAuthor)}
        />
      ) : null}
      <Button label={t('safety.report.submit')} isLoading={form.isSubmitting} onPress={form.submitReport} />
    </View>
  );
}

/**
 * The content of the report sheet. `target` is `{ targetType, targetId, postId?, conversationId? }`. The note
 * has a step of its own, which keeps it above the keyboard on a small phone.
 */
export default function ReportForm({ target, authorId, onDone }) {
  const form = useReportForm({ target, authorId, onDone });

  if (!form.reason) return <ReasonStep targetType={target.targetType} onSelect={form.setReason} />;
  return <NoteStep form={form} authorId={authorId} />;
}

const styles = StyleSheet.create({
  intro: { paddingBottom: SPACING.sm },
  row: { paddingHorizontal: 0 },
  form: { gap: SPACING.xs },
  note: { maxHeight: 120 },
});
