import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import Text from '../ui/Text';

export default function TimeSeparator({ timeMs, todayMs, hasDay }) {
  const { formatDay, formatTime } = useLocale();

  return (
    <Text
      role={hasDay ? 'heading' : undefined}
      variant="caption"
      color="muted"
      align="center"
      style={styles.separator}
    >
      {hasDay && `${formatDay(timeMs, todayMs)} · `}
      {formatTime(timeMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  separator: { alignSelf: 'center', paddingVertical: SPACING.sm },
});
