import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color, centered, style, ...props }: Props) {
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        color && { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
