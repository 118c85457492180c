import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * The base of every control: dims while pressed and ignores the second tap of a double tap.
 * `repeatable` turns the guard off for controls that are tapped in quick succession.
 *
 * @param {import('react-native').PressableProps & { repeatable?: boolean }} props
 */
export function Touchable({ onPress, repeatable = false, role = 'button', style, ...props }) {
  const lastPressTime = useRef(-Infinity);

  function handlePress(event) {
    const now = performance.now();
    if (repeatable || now - lastPressTime.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressTime.current = now;
      onPress?.(event);
    }
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
