import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { getImages } from '../../functions/shared/images';
import { IMAGE_MAX_COUNT } from '../../functions/shared/limits';
import Artwork from '../ui/Artwork';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const THUMBNAIL_SIZE = 56;

/** Carries images of the post's current version into the next one's `attachments`, without a new upload. */
export default function CurrentImagePicker({ post, attachments, disabled, onChange }) {
  const { t } = useTranslation();
  const isFull = attachments.length >= IMAGE_MAX_COUNT;

  return (
    <>
      <Text variant="caption" color="muted">
        {t('comments.versions.currentImages', { version: post.version })}
      </Text>
      <Row isWrapping style={styles.thumbnails}>
        {getImages(post).map((image, index) => {
          const isUnavailable = disabled || isFull || attachments.some(({ url }) => url === image.url);
          return (
            <Touchable
              key={image.url}
              label={t('comments.versions.keepImage', { position: index + 1 })}
              disabled={isUnavailable}
              onPress={() => onChange([...attachments, { kind: 'image', ...image }])}
              style={isUnavailable && styles.unavailable}
            >
              <Artwork url={image.thumbUrl} blurhash={image.blurhash} style={styles.thumbnail} />
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { rowGap: SPACING.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.thumbnail },
  unavailable: { opacity: 0.35 },
});
