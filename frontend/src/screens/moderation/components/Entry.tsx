import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '../../../shared/theme';

/** The panel of one case, report or decision in a list. */
export function Entry(props: Pick<ViewProps, 'children' | 'tabIndex'>) {
  return <View {...props} style={styles.entry} />;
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
