import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConversationBoundary from '../../components/chat/ConversationBoundary';
import MemberPicker from '../../components/chat/MemberPicker';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { addGroupMembers } from '../../services/chat/conversations';

export default function AddMembersScreen({ navigation, route }) {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const { functions } = useServices().firebase;
  const [selection, setSelection] = useState([]);
  const screenProps = { isModal: true, title: t('chat.addMembers') };

  const { runAction: addMembers, isRunning } = useAction(async () => {
    await addGroupMembers(functions, { conversationId, userIds: selection.map((member) => member.id) });
    if (navigation.isFocused()) navigation.goBack();
  });

  const addButton = (
    <Button
      isCompact
      label={t('chat.addToGroup')}
      disabled={selection.length === 0}
      isLoading={isRunning}
      onPress={addMembers}
    />
  );

  return (
    <ConversationBoundary conversationId={conversationId} {...screenProps}>
      {({ memberIds }) => (
        <Screen {...screenProps} avoidsKeyboard actions={addButton}>
          <MemberPicker memberIds={memberIds} selection={selection} onChange={setSelection} />
        </Screen>
      )}
    </ConversationBoundary>
  );
}
