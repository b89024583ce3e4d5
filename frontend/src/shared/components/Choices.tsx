import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { layout } from '../theme/layout';
import { Field } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  values: readonly Value[];
  chosen: string | null;
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
  problem?: string;
}

/** One choice among outlined rows. */
export function Choices<Value extends string>({
  label,
  values,
  chosen,
  labelOf,
  onChange,
  problem,
}: Props<Value>) {
  return (
    <Field label={label} problem={problem}>
      <View role="radiogroup" aria-label={label} style={layout.stack}>
        {values.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === chosen}
            label={labelOf(value)}
            onPress={() => onChange(value)}
            style={[styles.choice, value === chosen && styles.chosen]}
          >
            <Text variant={value === chosen ? 'strong' : 'body'}>{labelOf(value)}</Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
