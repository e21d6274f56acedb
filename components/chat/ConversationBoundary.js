import { useTranslation } from 'react-i18next';

import { useConversation } from '../../hooks/chat/useConversation';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import Screen from '../ui/Screen';
import UnavailableState from '../ui/UnavailableState';

/** Renders the screen `children(conversation)`, or its loading, error, offline or unavailable state. */
export default function ConversationBoundary({ conversationId, skeleton, children, ...screenProps }) {
  const { t } = useTranslation();
  const query = useConversation(conversationId);
  if (query.data) return children(query.data);

  return (
    <Screen {...screenProps}>
      {query.data === null ? (
        <UnavailableState
          icon="chatbubbles-outline"
          title={t('chat.unavailableTitle')}
          message={t('chat.unavailableMessage')}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
