import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  /** Leaves the focused field open, as the keys of the keypad do. */
  keepsFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control. A press ends the typing in the focused field before it acts. */
export function Touchable({
  label,
  onPress,
  keepsFocus = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    if (!keepsFocus) Keyboard.dismiss();
    onPress();
  }
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
