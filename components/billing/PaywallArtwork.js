import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import coffeePackaging from '../../assets/artwork/coffee-packaging.webp';
import gridPoster from '../../assets/artwork/grid-poster.webp';
import seaPoster from '../../assets/artwork/sea-poster.webp';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../constants/theme';
import DirectionView from '../ui/DirectionView';

function ArtworkCard({ source, style }) {
  return (
    <View style={[styles.card, style]}>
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
  card: { flex: 1, maxWidth: 140, aspectRatio: 0.8, borderRadius: RADIUS.field, boxShadow: FLOATING_SHADOW },
  image: { flex: 1, borderRadius: RADIUS.field },
  firstCard: { transform: [{ translateX: 4 }, { translateY: 14 }, { rotate: '-8deg' }] },
  middleCard: { zIndex: 1 },
  lastCard: { transform: [{ translateX: -4 }, { translateY: 14 }, { rotate: '8deg' }] },
});
