import { useOverlays } from '../../hooks/useOverlays';
import ListRow from '../ui/ListRow';

/** A row that shows the chosen one of `options` (`{ value, label, icon? }`) and offers the rest in a sheet. */
export default function OptionRow({ icon, label, options, value, onChange }) {
  const { showActions } = useOverlays();

  function showOptions() {
    const actions = options.map((option) => ({
      ...option,
      isSelected: option.value === value,
      onPress: () => onChange(option.value),
    }));
    showActions({ title: label, actions });
  }

  return (
    <ListRow
      icon={icon}
      label={label}
      value={options.find((option) => option.value === value).label}
      onPress={showOptions}
    />
  );
}
