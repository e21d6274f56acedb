import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Artwork from '../ui/Artwork';
import Tag from '../ui/Tag';

export const MOSAIC_ASPECT_RATIO = 1.6;
// A single image keeps its shape within these bounds, so that a long page design cannot fill the feed.
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;
const SIDE_IMAGE_MAX_COUNT = 2;
const IMAGE_GAP = 2;

function getAspectRatio([cover, ...otherImages]) {
  if (otherImages.length > 0) return MOSAIC_ASPECT_RATIO;
  return Math.min(Math.max(cover.width / cover.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

function Thumbnail({ image, style }) {
  return <Artwork testID="thumbnail" url={image.thumbUrl} blurhash={image.blurhash} style={style} />;
}

/** The cover of a post, with its next two images beside it and a count of the rest. */
export default function PostMosaic({ images }) {
  const sideImages = images.slice(1, 1 + SIDE_IMAGE_MAX_COUNT);
  const hiddenCount = images.length - 1 - sideImages.length;

  return (
    <View style={[styles.mosaic, { aspectRatio: getAspectRatio(images) }]}>
      <Thumbnail image={images[0]} style={styles.cover} />
      {sideImages.length > 0 && (
        <View style={styles.sideColumn}>
          {sideImages.map((image, index) => (
            <Thumbnail key={index} image={image} style={styles.sideImage} />
          ))}
        </View>
      )}
      {hiddenCount > 0 && (
        <Tag icon="images-outline" label={String(images.length)} color="onMedia" style={styles.count} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { width: '100%', flexDirection: 'row', gap: IMAGE_GAP },
  cover: { flex: 2 },
  sideColumn: { flex: 1, gap: IMAGE_GAP },
  sideImage: { flex: 1 },
  count: { position: 'absolute', bottom: SPACING.sm, end: SPACING.sm },
});
