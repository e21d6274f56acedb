import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { getTextDirection } from '../../functions/shared/text';
import { useProfile } from '../../hooks/useProfile';
import { markLineDirection } from '../../utils/bidi';
import { formatDuration } from '../../utils/format';
import DirectionView from '../ui/DirectionView';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import UserText from '../ui/UserText';

const ICON_BY_STATUS = {
  sending: 'time-outline',
  failed: 'alert-circle',
  refused: 'alert-circle',
  removed: 'ban-outline',
};
const ICON_BY_TYPE = { image: 'image', voice: 'mic' };

function getContentText(t, message) {
  if (!message) return t('chat.noMessages');
  if (message.status === 'removed') return t('common.removedByModerators');
  if (message.text) return message.text.replace(/\s+/g, ' ');
  if (message.type === 'image') return t('chat.image');
  return `${t('chat.voiceNote')} · ${formatDuration(message.durationSec)}`;
}

/** Previews a conversation's last visible `message`, or null, on one line. */
export default function MessagePreview({ message, isGroup }) {
  const { t } = useTranslation();
  const { direction: layoutDirection } = useLocale();
  const isOwn = message?.senderId === useAccount().uid;
  const groupSender = useProfile(isGroup && !isOwn ? message?.senderId : null);
  const senderName = isOwn ? t('chat.you') : groupSender?.displayName;
  const icon = ICON_BY_STATUS[message?.status] ?? ICON_BY_TYPE[message?.type];
  const color = ['failed', 'refused'].includes(message?.status) ? 'danger' : 'secondary';
  const textProps = { variant: 'label', weight: 'regular', color, numberOfLines: 1 };

  // The sender's name uses the direction of the text, so that it precedes the text.
  const direction = groupSender ? getTextDirection(message.text ?? '', layoutDirection) : layoutDirection;

  return (
    <Row style={styles.line}>
      <DirectionView direction={direction} style={styles.parts}>
        {senderName && (
          <Text {...textProps} style={[styles.sender, { writingDirection: direction }]}>
            {markLineDirection(t('chat.senderPrefix', { name: senderName }), direction)}
          </Text>
        )}
        {icon && <Icon name={icon} size={14} color={color} />}
        {/* A separate element, so that text in the other direction is truncated at its end and not at its start. */}
        <UserText {...textProps} containerStyle={styles.content}>
          {getContentText(t, message)}
        </UserText>
      </DirectionView>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
  parts: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  sender: { flexShrink: 0, maxWidth: 96 },
  content: { flexShrink: 1 },
});
