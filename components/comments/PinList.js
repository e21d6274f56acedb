import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import PinMarker from '../images/PinMarker';
import Touchable from '../ui/Touchable';
import UserText from '../ui/UserText';

/** The pins of every image in order, for anyone who cannot see or reach them on the work. */
export default function PinList({ pins, onSelectPin }) {
  const { t } = useTranslation();

  return pins.map(({ id, number, note }) => (
    <Touchable
      key={id}
      label={t('images.pinWithNote', { number, note })}
      onPress={() => onSelectPin(id)}
      style={styles.row}
    >
      <PinMarker number={number} />
      <UserText numberOfLines={2} containerStyle={styles.note}>
        {note}
      </UserText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  note: { flex: 1 },
});
