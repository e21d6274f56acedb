import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import LockedState from '../ui/LockedState';
import ScrollContent from '../ui/ScrollContent';
import Cover from './Cover';
import LessonHeading from './LessonHeading';

export default function LockedLesson({ lesson }) {
  const { t } = useTranslation();

  return (
    <ScrollContent contentStyle={styles.content}>
      <LessonHeading lesson={lesson} />
      {lesson.coverUrl && <Cover url={lesson.coverUrl} style={styles.cover} />}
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
  cover: { aspectRatio: 2, borderRadius: RADIUS.field },
  state: { paddingHorizontal: 0, paddingVertical: SPACING.lg },
});
