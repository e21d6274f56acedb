import { StyleSheet } from 'react-native';

import Row from './Row';
import UserText from './UserText';

/** A name or title on one line. It starts where the layout starts, and is cut at its own end. */
export default function NameText(props) {
  return (
    <Row style={styles.shrink}>
      <UserText numberOfLines={1} containerStyle={styles.shrink} {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, maxWidth: '100%' },
});
