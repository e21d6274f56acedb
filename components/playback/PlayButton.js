import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { isRunning } from '../../services/playback/createPlaybackChannel';
import IconButton from '../ui/IconButton';

const PLAY = { icon: 'play', labelKey: 'playback.play' };
const PAUSE = { icon: 'pause', labelKey: 'playback.pause' };
const APPEARANCE_BY_STATUS = {
  idle: PLAY,
  paused: PLAY,
  loading: PAUSE,
  playing: PAUSE,
  ended: { icon: 'refresh', labelKey: 'playback.replay' },
  error: { icon: 'refresh', labelKey: 'common.retry' },
};

/** Plays or pauses `channel`, whose medium has `status`. Other props go to IconButton. */
export default function PlayButton({ channel, status, color = 'text', ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, labelKey } = APPEARANCE_BY_STATUS[status];
  const isLoading = status === 'loading';

  return (
    <IconButton
      icon={icon}
      color={isLoading ? 'transparent' : color}
      label={t(labelKey)}
      aria-busy={isLoading}
      onPress={isRunning(status) ? channel.pausePlayback : channel.resumePlayback}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </IconButton>
  );
}
