import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';

/** Runs the `requestCode` request of `form`, a result of useFormRequests. */
export default function RequestCodeButton({ form }) {
  const { t } = useTranslation();

  return (
    <Button
      variant="secondary"
      icon="mail-outline"
      label={t('accounts.code.request')}
      isLoading={form.runningRequestName === 'requestCode'}
      onPress={() => form.runRequest('requestCode')}
    />
  );
}
