import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Artwork from '../ui/Artwork';
import Tag from '../ui/Tag';

// The cover keeps its shape within these bounds, so that a long page design cannot fill the feed.
const MIN_COVER_ASPECT_RATIO = 4 / 5;
const MAX_COVER_ASPECT_RATIO = 16 / 9;
const COVER_WIDTH_SHARE = 0.72;
const SIDE_IMAGE_MAX_COUNT = 2;
const IMAGE_GAP = 2;

function getAspectRatio([{ width, height }, ...otherImages]) {
  const coverAspectRatio = Math.min(Math.max(width / height, MIN_COVER_ASPECT_RATIO), MAX_COVER_ASPECT_RATIO);
  return otherImages.length > 0 ? coverAspectRatio / COVER_WIDTH_SHARE : coverAspectRatio;
}

function Thumbnail({ image, style }) {
  return <Artwork testID="thumbnail" url={image.thumbUrl} blurhash={image.blurhash} style={style} />;
}

/** A post's cover, beside its next two images and, with more, their total. `label` sits in a corner. */
export default function PostMosaic({ images, label }) {
  const sideImages = images.slice(1, 1 + SIDE_IMAGE_MAX_COUNT);

  return (
    <View testID="mosaic" style={[styles.mosaic, { aspectRatio: getAspectRatio(images) }]}>
      <Thumbnail image={images[0]} style={styles.cover} />
      {sideImages.length > 0 && (
        <View style={styles.sideColumn}>
          {sideImages.map((image, index) => (
            <Thumbnail key={index} image={image} style={styles.sideImage} />
          ))}
        </View>
      )}
      {label ? <Tag label={label} color="onMedia" style={styles.label} /> : null}
      {images.length > 1 + SIDE_IMAGE_MAX_COUNT && (
        <Tag icon="images-outline" label={String(images.length)} color="onMedia" style={styles.count} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { width: '100%', flexDirection: 'row', gap: IMAGE_GAP },
  cover: { flex: 1 },
  sideColumn: { width: `${(1 - COVER_WIDTH_SHARE) * 100}%`, gap: IMAGE_GAP },
  sideImage: { flex: 1 },
  label: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
  count: { position: 'absolute', bottom: SPACING.sm, end: SPACING.sm },
});
