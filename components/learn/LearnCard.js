import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Card from '../ui/Card';

/** A card with the margins of the Learn tab's lists. */
export default function LearnCard(props) {
  return <Card style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
