import { Image } from 'expo-image';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';

import DirectionView from '../../components/ui/DirectionView';
import { useLocale } from '../../context/LocaleContext';

/** Stands in for react-native-image-viewing, which has no web build. A click shows the next image. */
export default function ImageViewer({
  images,
  imageIndex = 0,
  onImageIndexChange,
  onRequestClose,
  backgroundColor,
  HeaderComponent,
}) {
  const { direction } = useLocale();
  const [currentIndex, setCurrentIndex] = useState(imageIndex);

  function showNextImage() {
    const nextIndex = (currentIndex + 1) % images.length;
    setCurrentIndex(nextIndex);
    onImageIndexChange?.(nextIndex);
  }

  return (
    <Modal onRequestClose={onRequestClose}>
      <Pressable onPress={showNextImage} style={[styles.page, { backgroundColor }]}>
        <Image source={images[currentIndex]} contentFit="contain" style={styles.page} />
      </Pressable>
      <DirectionView direction={direction} style={styles.header}>
        <HeaderComponent imageIndex={currentIndex} />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { position: 'absolute', top: 0, width: '100%' },
});
