import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { isUnsent } from '../../utils/chat/outgoingMessages';
import DeliveryStatus from './DeliveryStatus';
import ImageMessage from './ImageMessage';
import RemovedMessage from './RemovedMessage';
import SenderLabel from './SenderLabel';
import TextMessage from './TextMessage';
import TimeSeparator from './TimeSeparator';
import VoiceMessage from './VoiceMessage';

const COMPONENT_BY_TYPE = { text: TextMessage, image: ImageMessage, voice: VoiceMessage };

/** `row` comes from buildMessageRows. `todayMs` is the start of the current day. */
function MessageRow({ row: { message, separator, startsRun }, isGroup, todayMs }) {
  const isOwn = message.senderId === useAccount().uid;
  const Message = message.status === 'removed' ? RemovedMessage : COMPONENT_BY_TYPE[message.type];

  return (
    <View style={[styles.row, isOwn && styles.ownRow, startsRun && styles.runStart]}>
      {separator && (
        <TimeSeparator timeMs={message.createdAt} todayMs={todayMs} hasDay={separator === 'day'} />
      )}
      {isGroup && startsRun && !isOwn && <SenderLabel userId={message.senderId} />}
      <Message message={message} isOwn={isOwn} />
      {isUnsent(message) && <DeliveryStatus message={message} />}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  ownRow: { alignItems: 'flex-end' },
  runStart: { paddingTop: SPACING.sm + 2 },
});
