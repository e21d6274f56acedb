import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/theme';
import { usePlayback } from '../../context/PlaybackContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useVoiceNote } from '../../hooks/chat/useVoiceNote';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import VoiceNotePlayer from './VoiceNotePlayer';

/** A recording that a call, the background or the time limit ended. It can be heard, sent or discarded. */
export default function VoiceNoteDraft({ note: { fileName, url, durationSec, waveform }, onDiscard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { audio } = usePlayback();
  const note = { id: fileName, mediaUrl: url, durationSec, waveform };
  const { status, toggleLabel, togglePlayback, playFromFraction } = useVoiceNote(note);

  useEffect(() => () => audio.stopMedium(fileName), [audio, fileName]);

  return (
    <Row style={styles.row}>
      <Touchable label={toggleLabel} onPress={togglePlayback} style={styles.player}>
        <VoiceNotePlayer note={note} status={status} onSeek={playFromFraction} />
      </Touchable>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('chat.discardRecording')}
        onPress={onDiscard}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingBottom: SPACING.sm },
  player: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
}));
