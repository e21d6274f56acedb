import { useTranslation } from 'react-i18next';

import ConversationList from '../../components/chat/ConversationList';
import TabScreen from '../../components/shell/TabScreen';
import FloatingButton from '../../components/ui/FloatingButton';
import { useMember } from '../../context/AccountContext';

export default function ConversationListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isPro } = useMember();

  return (
    <TabScreen title={t('tabs.Chat')}>
      {/* Only the first page is live, so leaving a group remounts the list. */}
      <ConversationList key={route.params?.leftConversationId} />
      {isPro && <FloatingButton label={t('chat.newChat')} onPress={() => navigation.navigate('NewChat')} />}
    </TabScreen>
  );
}
