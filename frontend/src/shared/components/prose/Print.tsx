import { StyleSheet, Text, type TextProps } from 'react-native';

/** A piece of a work's text: at exactly the size that it was laid out for, and not to be copied. */
export function Print({ style, ...props }: TextProps) {
  return (
    <Text {...props} selectable={false} allowFontScaling={false} style={[styles.print, style]} />
  );
}

const styles = StyleSheet.create({
  print: { includeFontPadding: false },
});
