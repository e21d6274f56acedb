import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { useIsLocked } from '../../hooks/learn/useIsLocked';
import Icon from '../ui/Icon';
import ProTag from '../ui/ProTag';
import Rhombus from '../ui/Rhombus';
import Text from '../ui/Text';
import TouchableRow from '../ui/TouchableRow';
import TitleText from './TitleText';

const MARKER_SIZE = 28;

function LessonMarker({ number, isCompleted }) {
  return isCompleted ? (
    <Rhombus size={MARKER_SIZE}>
      <Icon name="checkmark" size={14} color="onAccent" />
    </Rhombus>
  ) : (
    <Rhombus size={MARKER_SIZE} variant="outline" color="muted">
      <Text variant="caption" weight="bold" color="secondary" allowFontScaling={false}>
        {number}
      </Text>
    </Rhombus>
  );
}

export default function LessonRow({ lesson, number, isCompleted }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getTitle = useGetTitle();
  const isLocked = useIsLocked(lesson);
  const details = [
    t('learn.minutes', { count: lesson.readingMinutes }),
    !isCompleted && lesson.xp > 0 && t('learn.xp', { count: lesson.xp }),
  ].filter(Boolean);
  const labelParts = [
    getTitle(lesson),
    ...details,
    isCompleted && t('learn.completed'),
    lesson.hasAudio && t('learn.curriculum.hasVoiceOver'),
    isLocked && t('common.pro'),
  ].filter(Boolean);

  return (
    <TouchableRow
      label={labelParts.join(', ')}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={styles.row}
    >
      <LessonMarker number={number} isCompleted={isCompleted} />
      <View style={styles.labels}>
        <TitleText document={lesson} variant="label" />
        <Text variant="caption" color="muted">
          {details.join(' · ')}
        </Text>
      </View>
      {lesson.hasAudio && <Icon name="headset-outline" size={18} color="muted" />}
      {isLocked && <ProTag />}
    </TouchableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.border },
  labels: { flex: 1 },
}));
