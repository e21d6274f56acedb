import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { truncateText } from '../../functions/shared/text';
import { useOverlays } from '../../hooks/useOverlays';
import Button from '../ui/Button';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';

const PIN_NOTE_MAX_LENGTH = 90;

/** Heads the comments of `version`, and offers its `pins` as a list, which a screen reader can step through. */
export default function CommentsHeading({ post, version, pins, onSelectPin }) {
  const { t } = useTranslation();
  const { showActions } = useOverlays();

  function showPinList() {
    showActions({
      title: t('images.pins'),
      actions: pins.map(({ id, number, note }) => ({
        icon: 'locate-outline',
        label: t('images.pin', { number }),
        description: truncateText(note, PIN_NOTE_MAX_LENGTH),
        onPress: () => onSelectPin(id),
      })),
    });
  }

  return (
    <Row isSpread isWrapping style={styles.heading}>
      <SectionTitle>
        {post.version > 1
          ? t('comments.versionHeading', { version })
          : t('posts.commentCount', { count: post.commentCount })}
      </SectionTitle>
      {pins.length > 0 && (
        <Button
          variant="link"
          icon="list-outline"
          label={t('comments.pinCount', { count: pins.length })}
          onPress={showPinList}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET_SIZE, marginBottom: -SPACING.sm, paddingHorizontal: SPACING.lg },
});
