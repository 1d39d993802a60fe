import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY } from '../../constants/layout';

/** The base of every control: it shrinks while pressed and fades while disabled. */
export function Touchable({ role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [pressed && styles.pressed, isDisabled && styles.disabled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
