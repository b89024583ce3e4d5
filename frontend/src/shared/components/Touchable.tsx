import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, room for a thumb, and a pressed look. */
export function Touchable({ label, role = 'button', onPress, style, disabled, ...props }: Props) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
