import { VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePlayback } from '../../context/PlaybackContext';
import { useChannelState } from '../../hooks/playback/useMedium';
import Artwork from '../ui/Artwork';

/** The view of the shared video player. Android shows a player in one view only, so mount one at a time. */
export default function VideoSurface() {
  const { video } = usePlayback();
  // Changing the `player` prop can throw on Android.
  const [player] = useState(() => video.getEngine().player);
  const posterUrl = useChannelState(video, (state) => (state.isReady ? null : state.medium?.artworkUrl));

  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        contentFit="contain"
        // The default surface ignores rounded corners and opacity on Android.
        surfaceType="textureView"
        style={styles.video}
      />
      {posterUrl ? <Artwork url={posterUrl} style={StyleSheet.absoluteFill} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
