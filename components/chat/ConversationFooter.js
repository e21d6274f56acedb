import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useBlocking } from '../../hooks/safety/useBlocking';
import { useHiddenFilter } from '../../hooks/safety/useHiddenFilter';
import { getPeerId } from '../../utils/chat/conversationSummary';
import Banner from '../ui/Banner';
import BottomBar from '../ui/BottomBar';
import UpgradeBanner from '../ui/UpgradeBanner';
import Composer from './Composer';

/** The composer, or the reason why the conversation is read-only. The server enforces the same cases. */
export default function ConversationFooter({ conversation }) {
  const { t } = useTranslation();
  const member = useMember();
  const isHidden = useHiddenFilter();
  const { isBlocked, toggleBlock } = useBlocking();

  function renderPeerNotice() {
    const peerId = getPeerId(conversation, member.id);
    if (!peerId)
      return <Banner icon="person-outline" color="muted" message={t('chat.readOnlyFormerMember')} />;

    if (isBlocked(peerId)) {
      const unblockAction = { label: t('chat.unblock'), onPress: () => toggleBlock(peerId) };
      return (
        <Banner icon="ban-outline" color="muted" message={t('chat.readOnlyBlocked')} action={unblockAction} />
      );
    }
    return (
      isHidden({ authorId: peerId }) && (
        <Banner icon="ban-outline" color="muted" message={t('chat.readOnly')} />
      )
    );
  }

  const notice =
    (conversation.type === 'direct' && renderPeerNotice()) ||
    (!member.isPro && <UpgradeBanner message={t('chat.readOnlyWithoutPro')} />);
  return <BottomBar>{notice || <Composer conversationId={conversation.id} />}</BottomBar>;
}
