import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';

interface Props {
  label: string;
  color?: ColorName;
  /** In a tight row its neighbours are cut instead. */
  staysWhole?: boolean;
}

export function Badge({ label, color, staysWhole = false }: Props) {
  return (
    <View style={[styles.badge, !staysWhole && layout.shrink]}>
      <Text variant="tag" color={color} centered numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.tag,
    backgroundColor: colors.inset,
  },
});
