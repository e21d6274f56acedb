import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import MemberPicker from '../../components/chat/MemberPicker';
import Button from '../../components/ui/Button';
import Field from '../../components/ui/Field';
import Screen from '../../components/ui/Screen';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useNewGroupForm } from '../../hooks/chat/useNewGroupForm';

export default function NewGroupScreen() {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { draft, updateDraft, submitForm, isSubmitting, titleError, selectionError } = useNewGroupForm();

  return (
    <Screen
      isModal
      avoidsKeyboard
      title={t('chat.newGroup')}
      actions={
        <Button isCompact label={t('chat.createGroup')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <Field
        label={t('chat.groupTitle')}
        placeholder={t('chat.groupTitlePlaceholder')}
        value={draft.title}
        error={titleError}
        returnKeyType="done"
        onChangeText={(title) => updateDraft({ title })}
        style={styles.field}
      />
      <MemberPicker
        memberIds={[uid]}
        selection={draft.selection}
        error={selectionError}
        onChange={(selection) => updateDraft({ selection })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
