import { useTranslation } from 'react-i18next';

import Field from '../ui/Field';

export default function DisplayNameField(props) {
  const { t } = useTranslation();

  return (
    <Field
      label={t('accounts.displayName')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
