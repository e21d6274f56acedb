import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { useIsLocked } from '../../hooks/learn/useIsLocked';
import { useOpenCourseItem } from '../../hooks/learn/useOpenCourseItem';
import { useOpenOnNavigation } from '../../hooks/learn/useOpenOnNavigation';
import { useProgressById } from '../../hooks/learn/useProgress';
import { useInlineVideoHeight } from '../../hooks/playback/usePlayerFrames';
import { usePlayerHost } from '../../hooks/playback/usePlayerHost';
import { isolateText } from '../../utils/bidi';
import { findItemToContinue } from '../../utils/learn/progress';
import { PLAYER_MAX_FONT_SCALE } from '../playback/PlayerText';
import Button from '../ui/Button';
import Logo from '../ui/Logo';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import CourseBackButton from './CourseBackButton';
import Cover from './Cover';
import CoverButton from './CoverButton';

function LockedNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={[StyleSheet.absoluteFill, styles.locked]}>
      <Text weight="semibold" color="onMedia" align="center" maxFontSizeMultiplier={PLAYER_MAX_FONT_SCALE}>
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

/**
 * The top of a course. It opens `requestedItem` by itself, and otherwise offers the item to continue with.
 * While `isVideoOpen`, FloatingVideo covers it exactly.
 */
export default function CoursePoster({ course, requestedItem, params, isVideoOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getTitle = useGetTitle();
  const isLocked = useIsLocked(course);
  const height = useInlineVideoHeight();
  const progressById = useProgressById(course.items);
  const { runAction: openItem, isRunning: isOpening } = useOpenCourseItem(course);

  const item = requestedItem ?? findItemToContinue(course.items, progressById) ?? course.items[0];
  const isDeck = item?.type === 'deck';
  const title = getTitle(item ?? course);
  const openPosterItem = () => openItem(item.id, requestedItem ? params.startSec : undefined);

  usePlayerHost(course.id);
  useOpenOnNavigation({ params, canOpen: Boolean(requestedItem) && !isLocked, openItem: openPosterItem });

  return (
    <Cover url={item?.thumbUrl ?? course.coverUrl} style={{ height }}>
      {!isLocked && !item && !course.coverUrl && <Logo />}
      {isLocked && <LockedNotice />}
      {!isLocked && !isVideoOpen && item && (
        <>
          <Tag color="onMedia" label={isolateText(title)} style={styles.itemTitle} />
          <CoverButton
            icon={isDeck ? 'albums' : 'play'}
            label={isDeck ? t('learn.course.openItem', { title }) : t('learn.course.playItem', { title })}
            isLoading={isOpening}
            onPress={openPosterItem}
          />
        </>
      )}
      {!isVideoOpen && <CourseBackButton />}
    </Cover>
  );
}

const useStyles = createThemedStyles((colors) => ({
  locked: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    backgroundColor: colors.videoScrim,
  },
  itemTitle: { position: 'absolute', start: SPACING.lg, bottom: SPACING.md, maxWidth: '80%' },
}));
