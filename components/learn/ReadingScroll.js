import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import ProgressBar from '../ui/ProgressBar';
import ScrollContent from '../ui/ScrollContent';

const SCROLL_EVENT_INTERVAL_MS = 50;
const LINE_MAX_WIDTH = 680;

/** Scrolls a lesson under a bar that shows how far the member has read. */
export default function ReadingScroll({ children }) {
  const { t } = useTranslation();
  const [percentage, setPercentage] = useState(0);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const scrollableHeight = Math.max(1, contentSize.height - layoutMeasurement.height);
    setPercentage(Math.round((100 * contentOffset.y) / scrollableHeight));
  }

  return (
    <>
      <ProgressBar fraction={percentage / 100} label={t('learn.lesson.readingProgress')} style={styles.bar} />
      <ScrollContent
        onScroll={handleScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        contentStyle={styles.content}
      >
        {children}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: SPACING.sm, marginHorizontal: SPACING.xl },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: LINE_MAX_WIDTH,
    paddingHorizontal: SPACING.xl,
  },
});
