import { useTranslation } from 'react-i18next';

import { useBlocking } from '../../hooks/safety/useBlocking';
import { useMemberName } from '../../hooks/safety/useMemberName';
import { useOutbox } from '../../hooks/useOutbox';
import { useOverlays } from '../../hooks/useOverlays';
import { buildUnhideItem } from '../../services/safety/outboxItems';
import MemberActionRow from './MemberActionRow';

/** A member who is blocked, or else hidden by a report, with the button that undoes it. */
export default function HiddenMemberRow({ userId }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { showError } = useOverlays();
  const { isBlocked, toggleBlock } = useBlocking();
  const name = useMemberName(userId);

  const unblockAction = {
    label: t('safety.unblock.confirm'),
    'aria-label': t('safety.unblock.action', { name }),
    onPress: () => toggleBlock(userId),
  };
  const unhideAction = {
    label: t('safety.blockedUsers.unhide'),
    'aria-label': t('safety.blockedUsers.unhideLabel', { name }),
    onPress: () => outbox.enqueueItem(buildUnhideItem(userId)).catch(showError),
  };

  return (
    <MemberActionRow
      userId={userId}
      caption={t(isBlocked(userId) ? 'safety.blockedUsers.blocked' : 'safety.blockedUsers.reported')}
      action={isBlocked(userId) ? unblockAction : unhideAction}
      onPress={null}
    />
  );
}
