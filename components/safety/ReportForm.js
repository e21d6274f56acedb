import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { REPORT_NOTE_MAX_LENGTH } from '../../functions/shared/limits';
import { REPORT_REASONS } from '../../functions/shared/safety';
import { useBlocking } from '../../hooks/safety/useBlocking';
import { useReportForm } from '../../hooks/safety/useReportForm';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Field from '../ui/Field';
import Text from '../ui/Text';
import ChoiceRow from './ChoiceRow';

const REASON_ICONS = {
  spam: 'megaphone-outline',
  abuse: 'sad-outline',
  objectionable: 'eye-off-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

/** The content of the report sheet. `target` is `{ targetType, targetId, postId?, conversationId? }`. */
export default function ReportForm({ target, authorId, onDone }) {
  const { t } = useTranslation();
  const { getMemberName, isBlocked } = useBlocking();
  const form = useReportForm({ target, authorId, onDone });
  const { draft, updateDraft } = form;

  return (
    <View style={styles.form}>
      <Text color="secondary">
        {t(target.targetType === 'user' ? 'safety.report.memberIntro' : 'safety.report.contentIntro')}
      </Text>
      <View role="radiogroup" aria-label={t('safety.report.reasonLabel')}>
        {REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            icon={REASON_ICONS[reason]}
            label={t(`safety.reasons.${reason}`)}
            description={t(`safety.report.reasonHints.${reason}`)}
            isChecked={draft.reason === reason}
            onPress={() => updateDraft({ reason })}
          />
        ))}
        <ErrorText>{form.reasonError}</ErrorText>
      </View>
      <Field
        label={t('safety.report.noteLabel')}
        placeholder={t('safety.report.notePlaceholder')}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
        characterLimit={REPORT_NOTE_MAX_LENGTH}
        error={form.noteError}
        multiline
      />
      {authorId && !isBlocked(authorId) ? (
        <ChoiceRow
          role="checkbox"
          icon="ban-outline"
          label={t('safety.report.alsoBlock', { name: getMemberName(authorId) })}
          isChecked={draft.blocksAuthor}
          onPress={() => updateDraft({ blocksAuthor: !draft.blocksAuthor })}
        />
      ) : null}
      <Button label={t('safety.report.submit')} isLoading={form.isSubmitting} onPress={form.submitReport} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
});
