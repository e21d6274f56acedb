import { StyleSheet } from 'react-native';

import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

const ICONS_BY_ROLE = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

/** A ListRow that is one option of a form. `role` is `radio` or `checkbox`. */
export default function ChoiceRow({ role = 'radio', isChecked, style, ...props }) {
  const iconName = ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked'];

  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<Icon name={iconName} color={isChecked ? 'primary' : 'muted'} />}
      style={[styles.row, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
