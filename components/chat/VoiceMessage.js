import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useVoiceNote } from '../../hooks/chat/useVoiceNote';
import Text from '../ui/Text';
import MessageBubble from './MessageBubble';
import VoiceNotePlayer from './VoiceNotePlayer';

export default function VoiceMessage(props) {
  const { message, isOwn } = props;
  const { t } = useTranslation();
  const { status, toggleLabel, togglePlayback, playFromFraction } = useVoiceNote(message);

  return (
    <>
      <MessageBubble {...props} label={toggleLabel} onPress={togglePlayback} style={styles.bubble}>
        {(showMenu) => (
          <VoiceNotePlayer
            note={message}
            status={status}
            isOnPrimary={isOwn}
            onSeek={playFromFraction}
            onLongPress={showMenu}
          />
        )}
      </MessageBubble>
      {status === 'error' && (
        <Text role="alert" variant="caption" color="danger">
          {t('chat.playbackFailed')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { width: 256, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
