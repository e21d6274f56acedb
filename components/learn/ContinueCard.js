import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { useProgressById } from '../../hooks/learn/useProgress';
import { findItemToContinue } from '../../utils/learn/progress';
import Row from '../ui/Row';
import Text from '../ui/Text';
import ActionBadge from './ActionBadge';
import Cover from './Cover';
import LearnCard from './LearnCard';
import TitleText from './TitleText';

function getCaptionName(lesson, progressById) {
  if (progressById[lesson.id]) return 'continue';
  return Object.values(progressById).some(Boolean) ? 'upNext' : 'start';
}

/** Leads to the lesson that the member opened last or, when that one is done, to the next one. */
export default function ContinueCard({ modules }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTitle = useGetTitle();
  const { isPro } = useMember();
  const lessons = modules.flatMap((curriculumModule) => curriculumModule.lessons);
  const progressById = useProgressById(lessons);
  const lesson = findItemToContinue(lessons, progressById, ({ proOnly }) => isPro || !proOnly);
  if (!lesson) return null;

  const caption = t(`learn.curriculum.captions.${getCaptionName(lesson, progressById)}`);

  return (
    <LearnCard
      label={`${caption}, ${getTitle(lesson)}`}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    >
      <Cover url={lesson.coverUrl} />
      <Row gap="md" style={styles.summary}>
        <View style={styles.labels}>
          <Text variant="caption" color="accent">
            {caption}
          </Text>
          <TitleText document={lesson} variant="heading" numberOfLines={2} />
        </View>
        <ActionBadge icon="arrow-forward" />
      </Row>
    </LearnCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  labels: { flex: 1 },
});
