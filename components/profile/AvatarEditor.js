import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Row from '../ui/Row';

/** `avatarChoice` is the result of useAvatarChoice. */
export default function AvatarEditor({ profile, avatarChoice, disabled }) {
  const { t } = useTranslation();
  const { avatarUri, isPreparing, pickAvatar, removeAvatar } = avatarChoice;

  return (
    <View style={styles.editor}>
      <Avatar profile={profile} size={112} />
      <Row isWrapping style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          icon="image-outline"
          label={t('profile.edit.choosePicture')}
          isLoading={isPreparing}
          disabled={disabled}
          onPress={pickAvatar}
        />
        {avatarUri ? (
          <Button
            isCompact
            variant="danger"
            label={t('profile.edit.removePicture')}
            disabled={disabled}
            onPress={removeAvatar}
          />
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.lg },
  buttons: { justifyContent: 'center', rowGap: SPACING.sm },
});
