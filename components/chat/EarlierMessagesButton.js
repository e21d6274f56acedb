import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';

/** Shows the loading state of the page that scrolling requests, and retries it after a failure. */
function EarlierMessagesButton({ hasFailed, isLoading, onPress }) {
  const { t } = useTranslation();

  return (
    <Button
      variant="link"
      label={t(hasFailed ? 'chat.earlierMessagesFailed' : 'chat.earlierMessages')}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

export default memo(EarlierMessagesButton);
