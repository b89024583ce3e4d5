import { parseBlocks, type Span } from '@meguri/domain/text/blocks';
import { textOf } from './glyphs';
import { breakLines, toSegments, type Segment } from './lines';

/** One item of horizontal text. The platform wraps a heading or a paragraph; a line is set here. */
export type Row = { start: number; text: string } & (
  { kind: 'line'; segments: Segment[] } | { kind: 'paragraph' | 'heading' | 'pageBreak' }
);

/** A longer one would be too coarse a reading place, and too tall a view for a phone to draw. */
export const MAX_PARAGRAPH_UNITS = 1_200;

const JAPANESE = /[\u3000-\u9FFF]/;

export function setRows(source: string, measure: number, sourceStart = 0): Row[] {
  return parseBlocks(source, sourceStart).flatMap((block): Row[] => {
    if (block.kind === 'pageBreak') {
      return [{ ...block, text: '' }];
    }
    if (block.kind === 'chapter') {
      return [{ kind: 'heading', start: block.start, text: block.title }];
    }
    if (isForPlatform(block.spans)) {
      return [{ kind: 'paragraph', start: block.start, text: textOf(block.spans) }];
    }
    return breakLines(block.spans, block.start, { direction: 'horizontal', measure }).map(
      ({ start, cells }) => ({
        kind: 'line',
        start,
        text: textOf(cells),
        segments: toSegments(cells),
      }),
    );
  });
}

/** Only the platform knows the true widths of proportional letters, but it cannot set ruby. */
function isForPlatform(spans: Span[]): boolean {
  const text = textOf(spans);
  return (
    text.trim() !== '' &&
    text.length <= MAX_PARAGRAPH_UNITS &&
    !JAPANESE.test(text) &&
    spans.every(span => !span.ruby && !span.emphasis)
  );
}
