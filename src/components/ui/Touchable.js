import { Platform, Pressable, StyleSheet } from 'react-native';

/**
 * @typedef {object} TouchableProps
 * @property {string} label Its accessible name.
 * @property {() => void} onPress
 * @property {'button' | 'checkbox' | 'radio' | 'switch' | 'tab'} [role]
 * @property {boolean} [isOn] Checked or selected, for the roles that can be.
 * @property {boolean} [disabled]
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 * @property {import('react').ReactNode} children
 */

/**
 * The base of every control: it has a name, shows a press, and works by keyboard.
 * @param {TouchableProps} props
 */
export function Touchable({ label, onPress, role = 'button', isOn, disabled, style, children }) {
  // React Native Web gives the space bar to buttons only.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      /** @param {KeyboardEvent} event */
      onKeyDown(event) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
      },
    };

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'tab' ? undefined : isOn}
      aria-selected={role === 'tab' ? isOn : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {
        /** @type {object} */ ...spaceBar
      }
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
