import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '../../constants/theme';
import { useOverlayStore } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Tag from '../ui/Tag';

function useImageViewer() {
  const store = useOverlayStore();
  const viewer = useStore(store, (state) => state.imageViewer);
  const closeViewer = useCallback(() => {
    store.setState({ imageViewer: null });
    viewer.onClose?.();
  }, [store, viewer]);

  return { viewer, closeViewer };
}

function ViewerHeader({ imageIndex }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { viewer, closeViewer } = useImageViewer();
  const total = viewer?.images.length;

  return (
    <Row isSpread style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <IconButton
        icon="close"
        color="onMedia"
        label={t('common.close')}
        onPress={closeViewer}
        style={styles.close}
      />
      {total > 1 && (
        <Tag color="onMedia" label={t('common.positionOf', { position: imageIndex + 1, total })} />
      )}
    </Row>
  );
}

// The viewer keys its pages by URL by default, and a deck may repeat a slide.
const getPageKey = (_source, index) => String(index);

/** Shows the images that useOverlays opened, with swipe and zoom. */
export default function ImageViewerHost() {
  const { colors } = useTheme();
  const { ImageViewer } = useServices().device;
  const { viewer, closeViewer } = useImageViewer();
  const sources = useMemo(() => viewer?.images.map(({ url }) => ({ uri: url })), [viewer]);
  if (!viewer) return null;

  return (
    <ImageViewer
      visible
      images={sources}
      imageIndex={viewer.initialIndex}
      keyExtractor={getPageKey}
      onImageIndexChange={viewer.onIndexChange}
      onRequestClose={closeViewer}
      backgroundColor={colors.viewerBackdrop}
      HeaderComponent={ViewerHeader}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: SPACING.lg },
  close: { backgroundColor: colors.mediaOverlay },
}));
