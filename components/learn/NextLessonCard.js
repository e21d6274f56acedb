import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useIsLocked } from '../../hooks/learn/useIsLocked';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import ProTag from '../ui/ProTag';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Cover from './Cover';
import TitleText from './TitleText';

export default function NextLessonCard({ lesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useIsLocked(lesson);

  return (
    <Card isPadded onPress={() => navigation.replace('Lesson', { lessonId: lesson.id })}>
      <Row gap="md">
        <Cover url={lesson.coverUrl} style={styles.cover} />
        <View style={styles.labels}>
          <Text variant="caption" color="accent">
            {t('learn.lesson.next')}
          </Text>
          <TitleText document={lesson} weight="semibold" />
        </View>
        {isLocked ? <ProTag /> : <Icon name="chevron-forward" size={18} color="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 64, height: 48, borderRadius: RADIUS.thumbnail },
  labels: { flex: 1 },
});
