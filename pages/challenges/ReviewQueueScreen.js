import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SubmissionQueueList from '../../components/challenges/SubmissionQueueList';
import NeedsCritiqueList from '../../components/posts/NeedsCritiqueList';
import Screen from '../../components/ui/Screen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { SPACING } from '../../constants/theme';

export default function ReviewQueueScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('submissions');
  const segments = [
    { value: 'submissions', label: t('review.submissions') },
    { value: 'posts', label: t('review.needsCritique') },
  ];

  return (
    <Screen title={t('review.queue')}>
      <SegmentedControl segments={segments} value={segment} onChange={setSegment} style={styles.segments} />
      {segment === 'submissions' ? <SubmissionQueueList /> : <NeedsCritiqueList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
