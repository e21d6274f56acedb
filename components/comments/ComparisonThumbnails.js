import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useOverlays } from '../../hooks/useOverlays';
import Artwork from '../ui/Artwork';
import DirectionView from '../ui/DirectionView';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

// A long page is shown whole in a frame of this shape.
const MIN_ASPECT_RATIO = 3 / 4;

/** Shows the `sides` of ComparisonSlider next to each other, in the slider's order. A tap zooms in. */
export default function ComparisonThumbnails({ sides }) {
  const { t } = useTranslation();
  const { showImages } = useOverlays();
  const images = sides.map(({ image }) => image);
  const aspectRatio = Math.max(
    Math.min(...images.map(({ width, height }) => width / height)),
    MIN_ASPECT_RATIO,
  );

  return (
    <DirectionView direction="ltr" style={styles.row}>
      {sides.map(({ image, label }, index) => (
        <Touchable
          key={label}
          label={t('comments.compare.zoom', { versionName: label })}
          onPress={() => showImages(images, { initialIndex: index })}
          style={styles.side}
        >
          <Artwork url={image.url} contentFit="contain" style={[styles.image, { aspectRatio }]} />
          <Text variant="caption" weight="semibold" color="secondary" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  side: { flex: 1, gap: SPACING.xs },
  image: { borderRadius: RADIUS.thumbnail },
});
