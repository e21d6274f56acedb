import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { useIsLocked } from '../../hooks/learn/useIsLocked';
import { useStageHeight } from '../../hooks/playback/usePlayerFrames';
import { usePlayerHost } from '../../hooks/playback/usePlayerHost';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import Cover from './Cover';
import CoverButton from './CoverButton';

function LockedNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={[StyleSheet.absoluteFill, styles.locked]}>
      <Text weight="semibold" color="onMedia" align="center" numberOfLines={2}>
        {t('learn.course.lockedMessage')}
      </Text>
      <Button
        isCompact
        variant="pro"
        icon="lock-closed"
        label={t('states.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </View>
  );
}

/** The cover of `item` at the top of a course. While `isVideoOpen`, FloatingVideo lies exactly over it. */
export default function CourseStage({ course, item, isVideoOpen, isOpening, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getTitle = useGetTitle();
  const isLocked = useIsLocked(course);
  const height = useStageHeight();
  const isDeck = item?.type === 'deck';
  const title = getTitle(item ?? course);
  usePlayerHost(course.id);

  return (
    <Cover url={item?.thumbUrl ?? course.coverUrl} style={{ height }}>
      {isLocked && <LockedNotice />}
      {!isLocked && !isVideoOpen && item && (
        <CoverButton
          icon={isDeck ? 'albums' : 'play'}
          label={isDeck ? t('learn.course.openItem', { title }) : t('learn.course.playItem', { title })}
          isLoading={isOpening}
          onPress={onOpen}
        />
      )}
      {!isVideoOpen && (
        <IconButton
          icon="chevron-down"
          color="onMedia"
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.back}
        />
      )}
    </Cover>
  );
}

const useStyles = createThemedStyles((colors) => ({
  locked: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    backgroundColor: colors.mediaOverlay,
  },
  back: { position: 'absolute', top: SPACING.sm, start: SPACING.sm, backgroundColor: colors.mediaOverlay },
}));
