import { useTranslation } from 'react-i18next';

import { usePlayback } from '../../context/PlaybackContext';
import { isRunning } from '../../services/playback/createPlaybackChannel';
import { formatDuration } from '../../utils/format';
import { useMediumStatus } from '../playback/useMedium';

/** Plays `note`, a voice message or a recorded draft, through the one playback controller. */
export function useVoiceNote({ id, conversationId, mediaUrl, durationSec }) {
  const { t } = useTranslation();
  const { audio } = usePlayback();
  const status = useMediumStatus(audio, id);
  const medium = {
    kind: 'voiceNote',
    id,
    conversationId,
    url: mediaUrl,
    durationSec,
    title: t('chat.voiceNote'),
  };

  return {
    status,
    toggleLabel: t(isRunning(status) ? 'chat.pauseNote' : 'chat.playNote', {
      duration: formatDuration(durationSec),
    }),
    togglePlayback: () => (isRunning(status) ? audio.pausePlayback() : audio.playMedium(medium)),
    playFromFraction: (fraction) => audio.playMedium(medium, fraction * durationSec),
  };
}
