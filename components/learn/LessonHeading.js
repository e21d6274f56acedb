import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { useLessonPosition } from '../../hooks/learn/useLessonPosition';
import Text from '../ui/Text';
import UserText from '../ui/UserText';

export default function LessonHeading({ lesson }) {
  const { t } = useTranslation();
  const getTitle = useGetTitle();
  const { curriculumModule, number } = useLessonPosition(lesson.id);

  // The line keeps its height while the curriculum loads, so the text does not move.
  return (
    <View>
      <Text variant="caption" color="accent">
        {curriculumModule ? t('learn.lesson.position', { module: getTitle(curriculumModule), number }) : ' '}
      </Text>
      <UserText role="heading" variant="display">
        {getTitle(lesson)}
      </UserText>
    </View>
  );
}
