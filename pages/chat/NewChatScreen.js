import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MemberSearchList from '../../components/chat/MemberSearchList';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';
import { useAccount } from '../../context/AccountContext';
import { useOpenDirectChat } from '../../hooks/chat/useOpenDirectChat';

export default function NewChatScreen({ navigation }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { runAction: openChat, isRunning } = useOpenDirectChat({ replacesScreen: true });
  const [chosenId, setChosenId] = useState(null);

  function chooseMember({ id }) {
    if (!isRunning) setChosenId(id);
    openChat(id);
  }

  return (
    <Screen isModal title={t('chat.newChat')}>
      <MemberSearchList
        excludedIds={[uid]}
        busyId={isRunning ? chosenId : null}
        onSelect={chooseMember}
        header={
          <ListRow
            icon="people-outline"
            label={t('chat.newGroup')}
            onPress={() => navigation.replace('NewGroup')}
          />
        }
      />
    </Screen>
  );
}
