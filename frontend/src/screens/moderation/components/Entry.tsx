import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

/** The panel of one case, report or decision in a list. */
export function Entry({ children }: { children: ReactNode }) {
  return <View style={[layout.column, styles.entry]}>{children}</View>;
}

const styles = StyleSheet.create({
  entry: {
    gap: space.xs,
    marginVertical: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
