import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOverlayStore } from '../../context/OverlayContext';
import ImageViewerHost from './ImageViewerHost';
import SheetHost from './SheetHost';
import ToastHost from './ToastHost';

/** Draws the sheet, the toast and the image viewer above `children`. */
export default function OverlayHost({ children }) {
  const isSheetOpen = useStore(useOverlayStore(), (state) => state.sheet !== null);

  return (
    <>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      <SheetHost />
      <ImageViewerHost />
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
