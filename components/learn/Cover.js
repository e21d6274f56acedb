import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { VIDEO_ASPECT_RATIO } from '../../hooks/playback/usePlayerFrames';
import Artwork from '../ui/Artwork';
import Logo from '../ui/Logo';

/** The image of a lesson, course or clip, with `children` centred on it. Without a `url` it shows the logo. */
export default function Cover({ url, style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.cover, style ?? styles.videoShape]}>
      {url ? <Artwork url={url} style={StyleSheet.absoluteFill} /> : !children && <Logo />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
  videoShape: { aspectRatio: VIDEO_ASPECT_RATIO },
}));
