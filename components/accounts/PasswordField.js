import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import Field from '../ui/Field';
import IconButton from '../ui/IconButton';

export default function PasswordField(props) {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <Field
      label={t('accounts.password')}
      // A right-to-left line would show the punctuation at the end of a password at its start.
      direction={isVisible && props.value !== '' ? 'ltr' : direction}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="muted"
          label={isVisible ? t('accounts.hidePassword') : t('accounts.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
