import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}

/** One of a few short choices that stand side by side. */
export function Pill({ label, isChosen, onPress }: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isChosen && styles.chosen]}>
        <Text variant="cardTitle" color={isChosen ? 'title' : 'body'} centered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
});
