import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';

/** Shows the loading state of the page that scrolling requests, and retries it after a failure. */
export default function EarlierMessagesButton({ query }) {
  const { t } = useTranslation();

  return (
    <Button
      variant="link"
      label={t(query.isFetchNextPageError ? 'chat.earlierMessagesFailed' : 'chat.earlierMessages')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
