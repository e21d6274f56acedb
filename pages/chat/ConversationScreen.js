import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ConversationBoundary from '../../components/chat/ConversationBoundary';
import ConversationFooter from '../../components/chat/ConversationFooter';
import ConversationMenuButton from '../../components/chat/ConversationMenuButton';
import ConversationTitle from '../../components/chat/ConversationTitle';
import MessageList from '../../components/chat/MessageList';
import MessageSkeleton from '../../components/chat/MessageSkeleton';
import Screen from '../../components/ui/Screen';

/** One screen for direct and group conversations. */
export default function ConversationScreen({ route }) {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ConversationBoundary
      key={conversationId}
      conversationId={conversationId}
      isCurved
      title={t('chat.conversation')}
      skeleton={<MessageSkeleton bottomInset={insets.bottom} />}
    >
      {(conversation) => (
        <Screen
          isCurved
          title={<ConversationTitle conversation={conversation} />}
          actions={<ConversationMenuButton conversation={conversation} />}
          footer={<ConversationFooter conversation={conversation} />}
        >
          <MessageList conversationId={conversationId} isGroup={conversation.type === 'group'} />
        </Screen>
      )}
    </ConversationBoundary>
  );
}
