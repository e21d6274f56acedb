import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';

/** Scrolling loads earlier messages by itself. This shows that work, and repeats it after a failure. */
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
