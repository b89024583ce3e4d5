import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dots } from './Dots';
import { RUBY_SCALE } from './layout/cells';
import type { Segment } from './layout/lines';
import type { Row } from './layout/rows';
import { fitRuby } from './layout/ruby';
import { Print } from './Print';
import type { Type } from './type';

interface Props {
  row: Row;
  type: Type;
}

const HEADING_SCALE = 1.25;
const RUBY_LEADING = 1.2;

export const TextRow = memo(function TextRowContent({ row, type }: Props) {
  const { fontSize, lineHeight, color } = type;
  switch (row.kind) {
    case 'pageBreak':
      return <View style={[styles.rule, { marginVertical: lineHeight, backgroundColor: color }]} />;
    case 'heading': {
      const size = { fontSize: fontSize * HEADING_SCALE, paddingVertical: lineHeight / 2 };
      return (
        <Print role="heading" testID="line" style={[type, styles.heading, size]}>
          {row.text}
        </Print>
      );
    }
    case 'paragraph':
      return (
        <Print testID="line" style={type}>
          {row.text}
        </Print>
      );
    case 'line':
      return (
        <View
          testID="line"
          {...(row.text.trim() !== '' && { accessible: true, 'aria-label': row.text })}
          style={[styles.line, { height: lineHeight }]}
        >
          {row.segments.map((segment, index) =>
            segment.ruby !== '' || segment.dots > 0 ? (
              <Marked key={index} segment={segment} type={type} />
            ) : (
              <Print key={index} style={type}>
                {segment.text}
              </Print>
            ),
          )}
        </View>
      );
  }
});

/** The marks float in the gap above the base, so that they move no line and follow any font. */
function Marked({ segment, type }: { segment: Segment; type: Type }) {
  const { fontSize, lineHeight } = type;
  const height = fontSize * RUBY_SCALE * RUBY_LEADING;
  const strip = [styles.strip, { height, top: (lineHeight - fontSize) / 2 - height }];

  if (segment.dots > 0) {
    return (
      <View>
        <Print style={type}>{segment.text}</Print>
        <Dots count={segment.dots} type={type} style={[strip, styles.dots]} />
      </View>
    );
  }
  const { glyphs, scale, isSpread } = fitRuby(segment, 'horizontal');
  const width = segment.size * fontSize;
  const overhang = { marginHorizontal: -width - fontSize };
  return (
    <View style={[styles.base, { minWidth: width }]}>
      <Print style={type}>{segment.text}</Print>
      <View aria-hidden testID="ruby" style={[strip, !isSpread && overhang]}>
        {(isSpread ? glyphs : [{ text: segment.ruby }]).map(({ text }, index) => (
          <Print key={index} style={[type, { fontSize: fontSize * scale, lineHeight: height }]}>
            {text}
          </Print>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than its text can be, so that the platform never wraps a line a second time.
  line: { flexDirection: 'row', width: '200%' },
  heading: { fontWeight: '700' },
  rule: { alignSelf: 'center', width: '25%', height: 1, opacity: 0.4 },
  dots: { alignItems: 'flex-end', paddingBottom: 1 },
  base: { alignItems: 'center' },
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
});
