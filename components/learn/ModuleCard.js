import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useProgressById } from '../../hooks/learn/useProgress';
import { countCompleted } from '../../utils/learn/progress';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';
import LearnCard from './LearnCard';
import LessonRow from './LessonRow';
import TitleText from './TitleText';

export default function ModuleCard({ curriculumModule }) {
  const { t } = useTranslation();
  const { lessons } = curriculumModule;
  const progressById = useProgressById(lessons);
  const completedCount = countCompleted(lessons, progressById);
  const progressLabel = t('common.positionOf', { position: completedCount, total: lessons.length });

  return (
    <LearnCard>
      <View style={styles.header}>
        <Row>
          <TitleText document={curriculumModule} role="heading" variant="heading" style={styles.title} />
          <Text variant="caption" color="muted">
            {progressLabel}
          </Text>
        </Row>
        <ProgressBar fraction={completedCount / lessons.length} label={progressLabel} />
      </View>
      {lessons.map((lesson, index) => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          number={index + 1}
          isCompleted={progressById[lesson.id]?.completed}
        />
      ))}
    </LearnCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flex: 1 },
});
