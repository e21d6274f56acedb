import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TChildrenRenderer, useRendererProps } from 'react-native-render-html';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useOverlays } from '../../hooks/useOverlays';
import Artwork from '../ui/Artwork';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const DEFAULT_IMAGE_RATIO = 4 / 3;

// The library's own markers are clipped in a right-to-left layout.
function ListRenderer({ tnode }) {
  const styles = useStyles();
  const { markerStyle } = useRendererProps('list');
  const firstNumber = Number(tnode.attributes.start) || 1;

  function renderListItem({ key, childElement, index }) {
    return (
      <View key={key} style={styles.listItem}>
        <Text weight="semibold" color="accent" style={[styles.marker, markerStyle]}>
          {tnode.tagName === 'ol' ? `${firstNumber + index}.` : '•'}
        </Text>
        <View style={styles.listContent}>{childElement}</View>
      </View>
    );
  }

  return (
    <View role="list" style={styles.list}>
      <TChildrenRenderer tchildren={tnode.children} renderChild={renderListItem} />
    </View>
  );
}

function QuoteRenderer({ tnode }) {
  const styles = useStyles();

  return (
    <View style={styles.quote}>
      <TChildrenRenderer tchildren={tnode.children} />
    </View>
  );
}

function ImageRenderer({ tnode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showImages } = useOverlays();
  const { src: url, alt: description = '', width, height } = tnode.attributes;
  const aspectRatio = width > 0 && height > 0 ? width / height : DEFAULT_IMAGE_RATIO;
  if (!url) return null;

  return (
    <Touchable label={t('learn.lesson.zoomImage', { description })} onPress={() => showImages([{ url }])}>
      <Artwork url={url} contentFit="contain" style={[styles.image, { aspectRatio }]} />
    </Touchable>
  );
}

export const LESSON_RENDERERS = {
  ul: ListRenderer,
  ol: ListRenderer,
  blockquote: QuoteRenderer,
  img: ImageRenderer,
};

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.xs, marginVertical: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  marker: { minWidth: SPACING.lg },
  listContent: { flex: 1 },
  quote: {
    marginVertical: SPACING.md,
    paddingStart: SPACING.lg,
    borderStartWidth: 3,
    borderStartColor: colors.accent,
  },
  image: { width: '100%', marginVertical: SPACING.md, borderRadius: RADIUS.field },
}));
