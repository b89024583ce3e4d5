import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { setRows } from './layout/rows';
import { TextRow } from './TextRow';
import { measureOf, useType } from './type';

/** A passage in Meguri's notation, up to one chunk long, set horizontally in the app's colours. */
export function Prose({ source }: { source: string }) {
  const type = useType({ face: 'serif', size: 16, leading: 1.9, color: colors.body });
  const [width, setWidth] = useState(0);
  // Half an em on each side is for ruby and punctuation that reach past the line.
  const measure = width > 0 ? measureOf(width - type.fontSize, type) : null;
  const rows = useMemo(() => (measure ? setRows(source, measure) : []), [measure, source]);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.prose, { paddingHorizontal: type.fontSize / 2 }]}
    >
      {rows.map((row, index) => (
        <TextRow key={index} row={row} type={type} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prose: { alignSelf: 'stretch', overflow: 'hidden', paddingTop: space.xs },
});
