import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type ColorName } from '../theme';
import { Text } from './Text';

interface Props {
  label: string;
  color?: ColorName;
}

export function Badge({ label, color }: Props) {
  return (
    <View style={styles.badge}>
      <Text variant="tag" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
    backgroundColor: colors.inset,
  },
});
