import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Text } from '../Text';

interface Props {
  index: number;
  total: number;
  /** Where it floats. */
  style: StyleProp<ViewStyle>;
}

/** Screen readers skip it: each page's label has its number. */
export function PageCounter({ index, total, style }: Props) {
  const { t } = useTranslation();
  if (total === 1 || index >= total) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.counter, style]}>
      <Text variant="tag" color="title">
        {t('common.outOf', { value: index + 1, max: total })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    margin: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
