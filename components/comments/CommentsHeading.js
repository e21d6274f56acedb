import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useOverlays } from '../../hooks/useOverlays';
import Button from '../ui/Button';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import PinList from './PinList';

/** The post's count covers every version and no unsent comment, so it does not always fit the list. */
function getHeading(t, post, version) {
  if (post.version > 1) return t('comments.versionHeading', { version });
  return post.commentCount > 0
    ? t('posts.commentCount', { count: post.commentCount })
    : t('comments.heading');
}

/** Heads the comments of `version`, and opens its `pins` as a list. */
export default function CommentsHeading({ post, version, pins, onSelectPin }) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();

  function renderPinList({ closeSheet }) {
    function selectPin(pinId) {
      closeSheet();
      onSelectPin(pinId);
    }
    return <PinList pins={pins} onSelectPin={selectPin} />;
  }

  return (
    <Row style={styles.heading}>
      <SectionTitle style={styles.title}>{getHeading(t, post, version)}</SectionTitle>
      {pins.length > 0 && (
        <Button
          variant="link"
          icon="list-outline"
          label={t('comments.pinCount', { count: pins.length })}
          onPress={() => showSheet(renderPinList, { title: t('images.pins') })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm, marginBottom: -SPACING.sm, paddingHorizontal: SPACING.lg },
  title: { flex: 1, paddingVertical: SPACING.sm },
});
