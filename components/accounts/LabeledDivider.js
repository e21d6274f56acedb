import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function LabeledDivider({ label }) {
  const styles = useStyles();

  return (
    <Row gap="md">
      <View style={styles.line} />
      <Text variant="caption" color="muted" align="center" style={styles.label}>
        {label}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexGrow: 1, height: 1, backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
