import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();

  return (
    <Field
      isLabelHidden
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      minHeight={TOUCH_TARGET_SIZE}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search-outline" size={20} color="muted" style={styles.icon} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="muted"
            label={t('search.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginStart: SPACING.md },
});
