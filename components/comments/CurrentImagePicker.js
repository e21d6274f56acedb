import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getImages } from '../../functions/shared/images';
import { IMAGE_MAX_COUNT } from '../../functions/shared/limits';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Thumbnail from '../ui/Thumbnail';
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
              <Thumbnail url={image.thumbUrl} blurhash={image.blurhash} size={THUMBNAIL_SIZE} />
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { rowGap: SPACING.sm },
  unavailable: { opacity: 0.35 },
});
