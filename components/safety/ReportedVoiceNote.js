import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlayback } from '../../context/PlaybackContext';
import { useMediumPosition, useMediumStatus } from '../../hooks/playback/useMedium';
import { isRunning } from '../../services/playback/createPlaybackChannel';
import { formatDuration } from '../../utils/format';
import PlayButton from '../playback/PlayButton';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ReportedVoiceNote({ url, durationSec }) {
  const { t } = useTranslation();
  const { audio } = usePlayback();
  const mediumId = `report:${url}`;
  const status = useMediumStatus(audio, mediumId);
  const positionSec = useMediumPosition(audio, mediumId);
  const title = t('moderation.voiceNote');

  // A voice note has no mini player, so its playback must stop when its card unmounts.
  useEffect(
    () => () => {
      if (audio.store.getState().medium?.id === mediumId) audio.stopPlayback();
    },
    [audio, mediumId],
  );

  function togglePlayback() {
    if (isRunning(status)) audio.pausePlayback();
    else audio.playMedium({ kind: 'voiceNote', id: mediumId, url, title, durationSec });
  }

  return (
    <Row gap="md">
      <PlayButton
        channel={audio}
        status={status}
        color="onPrimary"
        size={20}
        isFilled
        onPress={togglePlayback}
      />
      <Text style={styles.title}>{title}</Text>
      <Text variant="caption" color="muted">
        {formatDuration(status === 'idle' ? durationSec : positionSec)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
