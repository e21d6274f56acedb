import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role, and shows that it is pressed. */
export default function Touchable({ role = 'button', label, disabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
