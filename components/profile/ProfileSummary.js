import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { isStaff } from '../../functions/shared/entitlement';
import LevelProgress from '../achievements/LevelProgress';
import MemberTag from '../members/MemberTag';
import Avatar from '../ui/Avatar';
import ProTag from '../ui/ProTag';
import Row from '../ui/Row';
import UserText from '../ui/UserText';

export const PROFILE_PICTURE_SIZE = 68;
const TITLE_NAME_MAX_LENGTH = 18;

/** Picture, name and level, for the curved header. Only the member's own document has `isPro`. */
export default function ProfileSummary({ profile }) {
  return (
    <Row gap="lg" style={styles.summary}>
      <Avatar profile={profile} size={PROFILE_PICTURE_SIZE} />
      <View style={styles.details}>
        <Row>
          <UserText
            role="heading"
            variant={profile.displayName.length > TITLE_NAME_MAX_LENGTH ? 'heading' : 'title'}
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            containerStyle={styles.name}
          >
            {profile.displayName}
          </UserText>
          {isStaff(profile) ? <MemberTag profile={profile} /> : profile.isPro && <ProTag isLocked={false} />}
        </Row>
        <LevelProgress xp={profile.xp} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  details: { flex: 1 },
  name: { flexShrink: 1 },
});
