import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ClipList from '../../components/learn/ClipList';
import CourseList from '../../components/learn/CourseList';
import CurriculumList from '../../components/learn/CurriculumList';
import TabScreen from '../../components/shell/TabScreen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { SPACING } from '../../constants/theme';

const LISTS_BY_SEGMENT = { curriculum: CurriculumList, courses: CourseList, clips: ClipList };

export default function LearnScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('curriculum');
  const segments = Object.keys(LISTS_BY_SEGMENT).map((value) => ({
    value,
    label: t(`learn.segments.${value}`),
  }));
  const List = LISTS_BY_SEGMENT[segment];

  return (
    <TabScreen
      title={t('tabs.Learn')}
      headerContent={
        <SegmentedControl segments={segments} value={segment} onChange={setSegment} style={styles.segments} />
      }
    >
      <List />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
