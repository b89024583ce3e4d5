import { View } from 'react-native';
import { layout } from '../theme/layout';
import { Pill } from './Pill';

interface Props<Value extends string> {
  values: readonly Value[];
  chosen: Value;
  labelOf: (value: Value) => string;
  onChange: (value: NoInfer<Value>) => void;
}

/** Switches between a few views of one screen. */
export function PillBar<Value extends string>({ values, chosen, labelOf, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" style={[layout.wrap, layout.gutter]}>
      {values.map(value => (
        <Pill
          key={value}
          label={labelOf(value)}
          isChosen={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
