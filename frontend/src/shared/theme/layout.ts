import { StyleSheet } from 'react-native';
import { sizes, space } from '.';

/** Arrangements that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stack: { gap: space.sm },
  gutter: { paddingHorizontal: space.lg },
  centered: { alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
});
