import { range } from 'es-toolkit';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Type } from './type';

interface Props {
  count: number;
  type: Type;
  /** The strip beside the text, along which the dots are spread. */
  style: StyleProp<ViewStyle>;
}

const DOT_EMS = 0.22;

export function Dots({ count, type, style }: Props) {
  const size = Math.round(type.fontSize * DOT_EMS);
  const dot = { width: size, height: size, borderRadius: size, backgroundColor: type.color };
  return (
    <View testID="emphasis" style={[styles.strip, style]}>
      {range(count).map(index => (
        <View key={index} style={dot} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', alignItems: 'center', justifyContent: 'space-around' },
});
