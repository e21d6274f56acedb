import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { getLevel } from '../../functions/shared/level';
import MemberTag from '../members/MemberTag';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import NameText from '../ui/NameText';

// In a shorter window the preview would push the terms checkbox off the screen.
const WINDOW_MIN_HEIGHT = 740;

/** Shows the typed `displayName` as other members will see it. */
export default function NamePreview({ displayName }) {
  const { t } = useTranslation();
  const { uid } = useSession();
  const { height, fontScale } = useWindowDimensions();
  const profile = { id: uid, displayName: displayName.trim(), level: getLevel(0) };
  if (height / fontScale < WINDOW_MIN_HEIGHT) return null;

  return (
    <Card aria-hidden style={styles.preview}>
      <Avatar profile={profile} size={64} />
      <NameText variant="heading" color={profile.displayName ? 'text' : 'muted'}>
        {profile.displayName || t('accounts.onboarding.namePlaceholder')}
      </NameText>
      <MemberTag profile={profile} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg },
});
