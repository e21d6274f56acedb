import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MemberSearchList from '../../components/chat/MemberSearchList';
import NewGroupRow from '../../components/chat/NewGroupRow';
import Screen from '../../components/ui/Screen';
import { useAccount } from '../../context/AccountContext';
import { useOpenDirectChat } from '../../hooks/chat/useOpenDirectChat';

export default function NewChatScreen({ navigation }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { runAction: openChat, isRunning } = useOpenDirectChat({ replacesScreen: true });
  const [selectedId, setSelectedId] = useState(null);

  function selectMember({ id }) {
    if (!isRunning) setSelectedId(id);
    openChat(id);
  }

  return (
    <Screen isModal avoidsKeyboard title={t('chat.newChat')}>
      <MemberSearchList
        excludedIds={[uid]}
        busyId={isRunning ? selectedId : null}
        onSelect={selectMember}
        header={<NewGroupRow onPress={() => navigation.replace('NewGroup')} />}
      />
    </Screen>
  );
}
