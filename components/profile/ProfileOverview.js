import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import FeaturedBadges from '../achievements/FeaturedBadges';
import StreakCard from '../achievements/StreakCard';

/** The part of a profile above its posts: `leading`, the streak, the badges, then `children`. */
export default function ProfileOverview({ profile, leading, children }) {
  return (
    <View style={styles.overview}>
      {leading}
      <StreakCard profile={profile} />
      <FeaturedBadges profile={profile} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
