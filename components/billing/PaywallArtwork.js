import { Image } from 'expo-image';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import coffeePackaging from '../../assets/artwork/coffee-packaging.webp';
import gridPoster from '../../assets/artwork/grid-poster.webp';
import seaPoster from '../../assets/artwork/sea-poster.webp';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../constants/theme';
import DirectionView from '../ui/DirectionView';

// The cards shrink in a short window, so that the Subscribe button shows without scrolling.
const OFFER_HEIGHT = 490;
const CARD_WIDTH_RANGE = { min: 64, max: 140 };
const CARD_ASPECT_RATIO = 0.8;

function ArtworkCard({ source, style }) {
  const fittingWidth = (useWindowDimensions().height - OFFER_HEIGHT) * CARD_ASPECT_RATIO;
  const maxWidth = Math.min(Math.max(fittingWidth, CARD_WIDTH_RANGE.min), CARD_WIDTH_RANGE.max);

  return (
    <View style={[styles.card, { maxWidth }, style]}>
      <Image source={source} style={styles.image} />
    </View>
  );
}

/** Three pieces of work, fanned out. */
export default function PaywallArtwork() {
  return (
    <DirectionView aria-hidden direction="ltr" style={styles.fan}>
      <ArtworkCard source={gridPoster} style={styles.firstCard} />
      <ArtworkCard source={seaPoster} style={styles.middleCard} />
      <ArtworkCard source={coffeePackaging} style={styles.lastCard} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', justifyContent: 'center', paddingBottom: SPACING.xl },
  card: { flex: 1, aspectRatio: CARD_ASPECT_RATIO, borderRadius: RADIUS.field, boxShadow: FLOATING_SHADOW },
  image: { flex: 1, borderRadius: RADIUS.field },
  firstCard: { transform: [{ translateX: 4 }, { translateY: '10%' }, { rotate: '-8deg' }] },
  middleCard: { zIndex: 1 },
  lastCard: { transform: [{ translateX: -4 }, { translateY: '10%' }, { rotate: '8deg' }] },
});
