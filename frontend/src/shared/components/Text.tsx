import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

/** Keeps a lone word or kana off the last line, on Android and on iOS. */
const EVEN_LINES: TextProps = { textBreakStrategy: 'balanced', lineBreakStrategyIOS: 'push-out' };

export function Text({ variant = 'body', color, centered, style, ...props }: Props) {
  return (
    <NativeText
      {...(centered && EVEN_LINES)}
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
