import { memo } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Dots } from './Dots';
import { RUBY_SCALE } from './layout/cells';
import { HEADING_INDENT, type Column, type Run } from './layout/columns';
import type { Form } from './layout/glyphs';
import { Print } from './Print';
import type { Type } from './type';

interface Props {
  column: Column;
  type: Type;
}

/** How far a glyph moves up and to the right, in ems. */
const SHIFTS: Partial<Record<Form, number>> = { corner: 0.6, small: 0.11 };
const TRANSFORMS: Partial<Record<Form, TextStyle['transform']>> = {
  fitted: [{ scale: 0.88 }],
  turned: [{ rotate: '90deg' }],
  sideways: [{ rotate: '90deg' }],
  flipped: [{ rotate: '90deg' }, { scaleY: -1 }],
};
const LYING_FORMS: Form[] = ['turned', 'flipped', 'sideways'];
const LYING_LEADING = 1.5;
// Android rounds a line height up, even when only arithmetic has put it above a whole pixel.
const ROUNDING_GUARD = 0.001;

export const TextColumn = memo(function TextColumnContent({ column, type }: Props) {
  const { fontSize, lineHeight } = type;
  const axis = lineHeight / 2;
  const marks = { left: axis + fontSize / 2, width: fontSize * RUBY_SCALE };
  const isHeading = column.kind === 'heading';
  const indent = isHeading ? HEADING_INDENT * fontSize : 0;

  return (
    <View testID="line" style={{ width: lineHeight, marginTop: indent }}>
      {column.runs.map((run, index) => (
        <Print
          key={index}
          style={[type, styleOf(run, axis, fontSize), isHeading && styles.heading]}
        >
          {drawnText(run)}
        </Print>
      ))}
      {column.rubyRuns.map((run, index) => (
        <Print
          key={index}
          testID="ruby"
          style={[type, styleOf(run, marks.left + marks.width / 2, fontSize)]}
        >
          {drawnText(run)}
        </Print>
      ))}
      {column.dotted.map(({ dots, offset, size }, index) => (
        <Dots
          key={index}
          count={dots}
          type={type}
          style={[marks, { top: offset * fontSize, height: size * fontSize }]}
        />
      ))}
    </View>
  );
});

function drawnText({ form, glyphs }: Run): string {
  const text = glyphs.join(LYING_FORMS.includes(form) ? '' : '\n');
  // Android takes … from its Latin font, where the dots lie on the baseline and not on the axis.
  return form === 'turned' ? text.replace('…', '⋯') : text;
}

/** Centres a run on a vertical axis, in a box so roomy that the platform never wraps it. */
function styleOf({ form, glyphs, offset, size, scale }: Run, axis: number, em: number) {
  const fontSize = em * scale;
  const length = em * size;
  const shift = fontSize * (SHIFTS[form] ?? 0);
  const spare = length / 4 + fontSize;

  const isLying = LYING_FORMS.includes(form);
  const width = isLying ? length + 2 * spare : 2 * fontSize;
  const height = isLying ? fontSize * LYING_LEADING : length;
  const box: TextStyle = {
    fontSize,
    width,
    lineHeight: isLying ? height : length / glyphs.length - ROUNDING_GUARD,
    left: axis - width / 2 + shift,
    top: em * offset + (length - height) / 2 - shift,
    transform: TRANSFORMS[form] ?? [],
  };
  // The length of Latin text is an estimate. At the head of a column, the slack belongs below it.
  const isFromTop = form === 'sideways' && offset === 0;
  return [styles.run, box, isFromTop && [styles.fromTop, { paddingLeft: spare }]];
}

const styles = StyleSheet.create({
  run: { position: 'absolute', textAlign: 'center' },
  fromTop: { textAlign: 'left' },
  heading: { fontWeight: '700' },
});
