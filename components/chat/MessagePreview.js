import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useProfile } from '../../hooks/useProfile';
import { isolateText } from '../../utils/bidi';
import { formatDuration } from '../../utils/format';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ICON_BY_STATUS = {
  sending: 'time-outline',
  failed: 'alert-circle',
  refused: 'alert-circle',
  removed: 'ban-outline',
};
const ICON_BY_TYPE = { image: 'image', voice: 'mic' };

function getContentText(t, { type, text, durationSec }) {
  if (text) return isolateText(text.replace(/\s+/g, ' '));
  return type === 'image' ? t('chat.photo') : `${t('chat.voiceNote')} · ${formatDuration(durationSec)}`;
}

/** One line about a conversation's last `message`, which is null when there is none to show. */
export default function MessagePreview({ message, isGroup }) {
  const { t } = useTranslation();
  const isOwn = message?.senderId === useAccount().uid;
  const groupSender = useProfile(isGroup && !isOwn ? message?.senderId : null);

  function getPreviewText() {
    if (!message) return t('chat.noMessages');
    if (message.status === 'removed') return t('common.removedByModerators');

    const content = getContentText(t, message);
    if (isOwn) return t('chat.ownPreview', { content });
    return groupSender ? t('chat.senderPreview', { name: groupSender.displayName, content }) : content;
  }

  const icon = ICON_BY_STATUS[message?.status] ?? ICON_BY_TYPE[message?.type];
  const color = icon === ICON_BY_STATUS.failed ? 'danger' : 'secondary';
  return (
    <Row gap="xs" style={styles.fill}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" weight="regular" color={color} numberOfLines={1} style={styles.fill}>
        {getPreviewText()}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
