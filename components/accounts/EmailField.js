import { useTranslation } from 'react-i18next';

import Field from '../ui/Field';

export default function EmailField(props) {
  const { t } = useTranslation();

  return (
    <Field
      label={t('accounts.email')}
      placeholder="name@example.com"
      direction="ltr"
      inputMode="email"
      autoComplete="email"
      // Password managers pair a password with the field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
