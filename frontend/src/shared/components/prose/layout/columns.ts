import { parseBlocks, type Span } from '@meguri/domain/text/blocks';
import { countCharacters } from '@meguri/domain/text/characters';
import { isSideways, sizeOf, textOf, type Form, type Glyph } from './glyphs';
import { groupAdjacent } from './groupAdjacent';
import { breakLines, toSegments, type Segment } from './lines';
import { fitRuby } from './ruby';

/** Glyphs that one view can draw. `offset`, `size` and `scale` are in ems of the body text. */
export interface Run {
  glyphs: string[];
  form: Form;
  offset: number;
  size: number;
  scale: number;
}

/** One line of vertical text. A page break takes no room. */
export interface Column {
  kind: 'line' | 'heading' | 'pageBreak';
  start: number;
  text: string;
  runs: Run[];
  rubyRuns: Run[];
  dotted: Segment[];
}

export const HEADING_INDENT = 2;

const DASH = /^[—―─━]$/;

export function setColumns(source: string, measure: number, sourceStart = 0): Column[] {
  return parseBlocks(source, sourceStart).flatMap(block => {
    const { kind, start } = block;
    if (kind === 'line') {
      return setParagraph(kind, block.spans, start, measure);
    }
    if (kind === 'pageBreak') {
      return emptyColumn(kind, start);
    }
    return [
      emptyColumn('pageBreak', start),
      ...setParagraph('heading', [{ text: block.title }], start, measure - HEADING_INDENT),
      emptyColumn('line', start + countCharacters(block.title)),
    ];
  });
}

/** The text with the writer's line ends, without which one line's last word joins the next. */
export function spokenText(columns: Column[]): string {
  const runsOn = (before: Column, after: Column) =>
    before.kind === after.kind && before.start + countCharacters(before.text) === after.start;
  const printed = columns.filter(column => column.text !== '');
  return groupAdjacent(printed, runsOn).map(textOf).join('\n');
}

function emptyColumn(kind: Column['kind'], start: number): Column {
  return { kind, start, text: '', runs: [], rubyRuns: [], dotted: [] };
}

function setParagraph(kind: Column['kind'], spans: Span[], from: number, measure: number) {
  const lines = breakLines(spans, from, { direction: 'vertical', measure });
  return lines.map(({ start, cells }): Column => {
    const segments = toSegments(cells);
    return {
      kind,
      start,
      text: textOf(cells),
      runs: toRuns(cells, 0, 1),
      rubyRuns: segments.filter(segment => segment.ruby !== '').flatMap(setRuby),
      dotted: segments.filter(segment => segment.dots > 0),
    };
  });
}

function setRuby(base: Segment): Run[] {
  const { glyphs, scale } = fitRuby(base, 'vertical');
  return toRuns(glyphs, base.offset + (base.size - sizeOf(glyphs)) / 2, scale);
}

function toRuns(glyphs: Glyph[], from: number, scale: number): Run[] {
  let end = from;
  return groupAdjacent(glyphs, shareRun).map(group => {
    const size = sizeOf(group);
    const offset = end;
    end += size;
    return { glyphs: group.map(glyph => glyph.text), form: group[0].form, offset, size, scale };
  });
}

function shareRun(before: Glyph, after: Glyph): boolean {
  if (before.form !== after.form) {
    return false;
  }
  if (before.form === 'upright') {
    return before.size === after.size;
  }
  // Dashes are drawn together, so that they join into one rule.
  return isSideways(before) || (DASH.test(before.text) && DASH.test(after.text));
}
