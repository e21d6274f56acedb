import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useNow } from '../../hooks/useNow';
import Row from '../ui/Row';
import Text from '../ui/Text';

function DayLabel({ timeMs }) {
  const { formatDay } = useLocale();
  const nowMs = useNow();

  return (
    <Text role="heading" variant="caption" weight="semibold" color="muted">
      {formatDay(timeMs, nowMs)}
    </Text>
  );
}

export default function TimeSeparator({ timeMs, hasDay }) {
  const { formatTime } = useLocale();

  return (
    <Row isWrapping style={styles.separator}>
      {hasDay && <DayLabel timeMs={timeMs} />}
      <Text variant="caption" color="muted">
        {formatTime(timeMs)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  separator: { alignSelf: 'center', paddingVertical: SPACING.sm },
});
