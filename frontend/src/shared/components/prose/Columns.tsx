import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spokenText, type Column } from './layout/columns';
import { TextColumn } from './TextColumn';
import type { Type } from './type';

interface Props {
  columns: Column[];
  type: Type;
  style: StyleProp<ViewStyle>;
}

/** Vertical text, from right to left. A screen reader gets it whole, not glyph by glyph. */
export function Columns({ columns, type, style }: Props) {
  return (
    <View accessible role="article" aria-label={spokenText(columns)}>
      <View aria-hidden style={[styles.columns, style]}>
        {columns.map((column, index) => (
          <TextColumn key={index} column={column} type={type} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row-reverse', pointerEvents: 'none' },
});
