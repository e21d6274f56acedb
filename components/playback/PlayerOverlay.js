import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { usePlayback } from '../../context/PlaybackContext';
import { useOpenMedium } from '../../hooks/playback/useMedium';
import FloatingVideo from './FloatingVideo';
import MiniPlayer from './MiniPlayer';

/**
 * Shows the open course video or voice-over above every screen. Such a medium has a `hostId`, and the
 * `route` of that host's screen. Clips and voice notes play only inside their own rows.
 */
export default function PlayerOverlay() {
  const { video, audio, hostStore } = usePlayback();
  const videoMedium = useOpenMedium(video);
  const audioMedium = useOpenMedium(audio);
  const hostId = useStore(hostStore, (state) => state.hostId);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const isVideo = videoMedium?.kind === 'video';
  if (!isVideo && audioMedium?.kind !== 'voiceOver') return null;

  const medium = isVideo ? videoMedium : audioMedium;
  const isMini = medium.hostId !== hostId;
  const isHidden = isMini && isKeyboardVisible;

  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.layer, isHidden && styles.hidden]}>
      {isMini && !isHidden && <MiniPlayer channel={isVideo ? video : audio} medium={medium} />}
      {isVideo && <FloatingVideo isMini={isMini} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
});
