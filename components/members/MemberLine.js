import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useProfile } from '../../hooks/useProfile';
import Avatar from '../ui/Avatar';
import NameText from '../ui/NameText';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import MemberTag from './MemberTag';

/**
 * A member's avatar, name and level, over a `caption`. It opens their profile unless `onPress` replaces
 * that (null makes it plain). `trailing` sits at the end of the line, outside the touch target.
 */
export default function MemberLine({
  userId,
  caption,
  avatarSize = 40,
  hasTag = true,
  trailing,
  onPress,
  style,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile(userId);
  // With enlarged text, a tag on the same line would leave the name only a few letters.
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  const openProfile = profile ? () => navigation.navigate('Member', { userId }) : null;
  const handlePress = onPress === undefined ? openProfile : onPress;
  const Container = handlePress ? Touchable : View;

  return (
    <Row style={style}>
      <Container style={styles.member} {...(handlePress && { onPress: handlePress })}>
        <Avatar profile={profile} size={avatarSize} />
        <View style={styles.text}>
          <Row isWrapping={isTextEnlarged}>
            {profile === undefined ? (
              <Skeleton width={96} style={styles.nameSkeleton} />
            ) : (
              <NameText variant="label" color={profile ? 'text' : 'muted'}>
                {profile ? profile.displayName : t('members.former')}
              </NameText>
            )}
            {hasTag && <MemberTag profile={profile} />}
          </Row>
          {caption ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
        </View>
      </Container>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  text: { flex: 1 },
  nameSkeleton: { marginVertical: 6 },
});
