import { useTranslation } from 'react-i18next';

import DisplayNameField from '../../components/accounts/DisplayNameField';
import FormFeedback from '../../components/accounts/FormFeedback';
import AvatarEditor from '../../components/profile/AvatarEditor';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Text from '../../components/ui/Text';
import { useProfileForm } from '../../hooks/profile/useProfileForm';

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  const saveButton = (
    <Button
      isCompact
      label={t('common.save')}
      disabled={!form.hasChanges}
      isLoading={form.isSaving}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen isModal title={t('profile.edit.title')} actions={saveButton}>
      <ScrollContent>
        <AvatarEditor
          profile={form.previewProfile}
          avatarChoice={form.avatarChoice}
          disabled={form.isSaving}
        />
        <DisplayNameField {...form.nameInput.fieldProps} readOnly={form.isSaving} />
        <Text variant="caption" color="muted">
          {t('profile.edit.hint')}
        </Text>
        <FormFeedback {...form.feedbackProps} />
      </ScrollContent>
    </Screen>
  );
}
