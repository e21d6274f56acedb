import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The gold-edged line that names a plan; `children` go at its end. */
export default function PlanCard({ label, children }) {
  const styles = useStyles();

  return (
    <Card accessible style={styles.card}>
      <Row>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {children}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderColor: colors.pro },
  label: { flex: 1 },
}));
