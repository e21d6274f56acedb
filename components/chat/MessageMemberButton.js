import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useOpenDirectChat } from '../../hooks/chat/useOpenDirectChat';
import Button from '../ui/Button';

/** Opens the direct conversation with `userId`, or the paywall. Other props go to Button. */
export default function MessageMemberButton({ userId, ...props }) {
  const { t } = useTranslation();
  const member = useMember();
  const { runAction: openChat, isRunning } = useOpenDirectChat();
  if (userId === member.id) return null;

  return (
    <Button
      isCompact
      label={t('chat.messageMember')}
      icon={member.isPro ? 'chatbubble-outline' : 'lock-closed'}
      isLoading={isRunning}
      onPress={() => openChat(userId)}
      {...props}
    />
  );
}
