import { useTranslation } from 'react-i18next';

import ConversationBoundary from '../../components/chat/ConversationBoundary';
import GroupDetails from '../../components/chat/GroupDetails';
import GroupDetailsSkeleton from '../../components/chat/GroupDetailsSkeleton';
import Screen from '../../components/ui/Screen';

export default function GroupDetailsScreen({ route }) {
  const { t } = useTranslation();
  const title = t('chat.groupDetails');

  return (
    <ConversationBoundary
      conversationId={route.params.conversationId}
      title={title}
      skeleton={<GroupDetailsSkeleton />}
    >
      {(conversation) => (
        <Screen title={title}>
          <GroupDetails conversation={conversation} />
        </Screen>
      )}
    </ConversationBoundary>
  );
}
