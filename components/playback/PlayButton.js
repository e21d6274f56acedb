import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { isRunning } from '../../services/playback/createPlaybackChannel';
import IconButton from '../ui/IconButton';

const ACTION_BY_STATUS = {
  idle: 'play',
  paused: 'play',
  loading: 'pause',
  playing: 'pause',
  ended: 'replay',
  error: 'retry',
};
const ICON_BY_ACTION = { play: 'play', pause: 'pause', replay: 'refresh', retry: 'refresh' };

/** Plays or pauses `channel`, whose medium has `status`. Other props go to IconButton. */
export default function PlayButton({ channel, status, color = 'text', ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const action = ACTION_BY_STATUS[status];
  const isLoading = status === 'loading';

  return (
    <IconButton
      icon={ICON_BY_ACTION[action]}
      color={isLoading ? 'transparent' : color}
      label={t(`playback.actions.${action}`)}
      aria-busy={isLoading}
      onPress={isRunning(status) ? channel.pausePlayback : channel.resumePlayback}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </IconButton>
  );
}
