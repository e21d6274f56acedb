import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useCourse } from '../../hooks/learn/useCatalogue';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { useIsLocked } from '../../hooks/learn/useIsLocked';
import { useProgressById } from '../../hooks/learn/useProgress';
import { countCompleted, getCourseFraction } from '../../utils/learn/progress';
import ProgressBar from '../ui/ProgressBar';
import ProTag from '../ui/ProTag';
import Row from '../ui/Row';
import Text from '../ui/Text';
import UserText from '../ui/UserText';
import Cover from './Cover';
import LearnCard from './LearnCard';

export default function CourseCard({ course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTitle = useGetTitle();
  const isLocked = useIsLocked(course);
  const loadedItems = useCourse(course.id).data?.items;
  const items = loadedItems ?? [];
  const progressById = useProgressById(items);
  const fraction = getCourseFraction(items, progressById);
  const progressLabel = t('common.positionOf', {
    position: countCompleted(items, progressById),
    total: items.length,
  });
  const details = [
    loadedItems && t('learn.course.parts', { count: items.length }),
    course.lang && t(`learn.course.languages.${course.lang}`),
  ].filter(Boolean);

  return (
    <LearnCard onPress={() => navigation.navigate('Course', { courseId: course.id })}>
      <Cover url={course.coverUrl} />
      <View style={styles.summary}>
        <UserText lang={course.lang} variant="heading" numberOfLines={2}>
          {getTitle(course)}
        </UserText>
        {course.description && (
          <UserText lang={course.lang} variant="label" weight="regular" color="secondary" numberOfLines={2}>
            {course.description}
          </UserText>
        )}
        <Row>
          <Text variant="caption" color="muted" style={styles.fill}>
            {details.join(' · ')}
          </Text>
          {fraction > 0 && (
            <Text variant="caption" color="muted">
              {progressLabel}
            </Text>
          )}
          {isLocked && <ProTag />}
        </Row>
        {fraction > 0 && <ProgressBar fraction={fraction} label={progressLabel} />}
      </View>
    </LearnCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  fill: { flex: 1 },
});
