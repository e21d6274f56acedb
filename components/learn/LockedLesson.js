import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/theme';
import { VIDEO_ASPECT_RATIO } from '../../hooks/playback/usePlayerFrames';
import LockedState from '../ui/LockedState';
import ScrollContent from '../ui/ScrollContent';
import Cover from './Cover';
import LessonHeading from './LessonHeading';

/** On a shorter screen the cover would push the upgrade button out of view. */
const COVER_MIN_SCREEN_HEIGHT = 660;

export default function LockedLesson({ lesson }) {
  const { t } = useTranslation();
  const hasRoomForCover = useSafeAreaFrame().height >= COVER_MIN_SCREEN_HEIGHT;

  return (
    <ScrollContent contentStyle={styles.content}>
      <LessonHeading lesson={lesson} />
      {hasRoomForCover && lesson.coverUrl && <Cover url={lesson.coverUrl} style={styles.cover} />}
      <LockedState
        title={t('learn.lesson.lockedTitle')}
        message={t('learn.lesson.lockedMessage')}
        style={styles.state}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  cover: { aspectRatio: VIDEO_ASPECT_RATIO, borderRadius: RADIUS.field },
  state: { paddingHorizontal: 0, paddingVertical: SPACING.lg },
});
