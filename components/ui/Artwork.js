import { Image } from 'expo-image';

import { MOTION_DURATION_MS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** A remote or local picture. Give it a size in `style`, so that its area is reserved before it loads. */
export default function Artwork({ url, blurhash, style, ...props }) {
  const { colors } = useTheme();

  return (
    <Image
      source={url}
      recyclingKey={url}
      placeholder={blurhash ? { blurhash } : undefined}
      placeholderContentFit="cover"
      transition={MOTION_DURATION_MS}
      style={[{ backgroundColor: url ? colors.artworkBackdrop : colors.border }, style]}
      {...props}
    />
  );
}
