import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { usePlayback } from '../../context/PlaybackContext';
import { useIsLocked } from '../../hooks/learn/useIsLocked';
import { useOpenCourseItem } from '../../hooks/learn/useOpenCourseItem';
import { useProgress } from '../../hooks/learn/useProgress';
import { useMediumStatus } from '../../hooks/playback/useMedium';
import { formatDuration } from '../../utils/format';
import { getCourseItemFraction } from '../../utils/learn/progress';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';
import TouchableRow from '../ui/TouchableRow';
import Cover from './Cover';
import TitleText from './TitleText';

const NOW_PLAYING_STATUSES = ['loading', 'playing', 'paused'];

function describeItem(t, item) {
  if (item.type === 'video') {
    return item.durationSec ? formatDuration(item.durationSec) : t('learn.course.video');
  }
  const slidesLabel = item.slideCount > 0 && t('learn.course.slides', { count: item.slideCount });
  return [t('learn.course.deck'), slidesLabel].filter(Boolean).join(' · ');
}

export default function CourseItemRow({ course, item, number }) {
  const { t } = useTranslation();
  const isLocked = useIsLocked(course);
  const { runAction: openItem, isRunning: isOpening } = useOpenCourseItem(course);
  const progress = useProgress(item);
  const status = useMediumStatus(usePlayback().video, item.id);
  const isOpen = status !== 'idle';
  const details = [
    isOpening && t('common.loading'),
    NOW_PLAYING_STATUSES.includes(status) && t('learn.course.nowPlaying'),
    progress?.completed && t('learn.completed'),
    describeItem(t, item),
  ].filter(Boolean);

  return (
    <TouchableRow aria-selected={isOpen} onPress={() => openItem(item.id)} style={styles.row}>
      <Cover url={item.thumbUrl} style={styles.cover} />
      <View style={styles.labels}>
        <TitleText
          document={item}
          prefix={`${number}. `}
          variant="label"
          color={isOpen ? 'accent' : 'text'}
        />
        <Row gap="xs">
          {isLocked && <Icon name="lock-closed" size={12} color="pro" />}
          <Text variant="caption" color="muted" style={styles.details}>
            {details.join(' · ')}
          </Text>
        </Row>
        {!isLocked && (
          <ProgressBar fraction={getCourseItemFraction(item, progress)} style={styles.progress} />
        )}
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  cover: { width: 104, height: 62, borderRadius: RADIUS.thumbnail },
  labels: { flex: 1 },
  details: { flexShrink: 1 },
  progress: { marginTop: SPACING.xs },
});
