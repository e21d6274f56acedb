import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useOverlays } from '../../hooks/useOverlays';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Thumbnail from '../ui/Thumbnail';
import Touchable from '../ui/Touchable';
import UserText from '../ui/UserText';
import ReportedVoiceNote from './ReportedVoiceNote';

const THUMBNAIL_SIZE = 72;

function Thumbnails({ images }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showImages } = useOverlays();

  return (
    <Row isWrapping style={styles.thumbnails}>
      {images.map((image, index) => (
        <Touchable
          key={index}
          label={t('images.open', { position: index + 1, total: images.length })}
          onPress={() => showImages(images, { initialIndex: index })}
        >
          <Thumbnail url={image.thumbUrl} blurhash={image.blurhash} size={THUMBNAIL_SIZE} />
        </Touchable>
      ))}
    </Row>
  );
}

/** The content as it was when it was reported, under `header`. */
export default function ReportPreview({ preview, header }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, text, images, audioUrl, durationSec } = preview;
  const isEmpty = !title && !text && images.length === 0 && !audioUrl;

  return (
    <View style={styles.preview}>
      {header}
      {title ? <UserText weight="semibold">{title}</UserText> : null}
      {text ? <UserText>{text}</UserText> : null}
      {images.length > 0 && <Thumbnails images={images} />}
      {audioUrl && <ReportedVoiceNote url={audioUrl} durationSec={durationSec} />}
      {isEmpty && <Text color="muted">{t('moderation.mediaDeleted')}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    paddingHorizontal: SPACING.md + 2,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  thumbnails: { rowGap: SPACING.sm, paddingTop: SPACING.sm },
}));
