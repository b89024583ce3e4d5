import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { layout } from '../theme/layout';

/** Stays at the foot of a screen, above the keyboard, while the rest scrolls. */
export function BottomBar({ children }: { children: ReactNode }) {
  return (
    <View style={styles.bar}>
      <View style={[layout.column, layout.stack, layout.gutter]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.inset },
});
