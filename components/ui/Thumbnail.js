import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Artwork from './Artwork';
import Icon from './Icon';

/** The square picture of a row, `size` wide. Without a `url` it shows `icon`. */
export default function Thumbnail({ url, blurhash, icon, size = 48 }) {
  const styles = useStyles();
  const frame = { width: size, height: size, borderRadius: RADIUS.thumbnail };
  if (url) return <Artwork url={url} blurhash={blurhash} style={frame} />;

  return (
    <View style={[frame, styles.iconFrame]}>
      <Icon name={icon} color="muted" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconFrame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.input },
}));
