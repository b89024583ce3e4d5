import type { Span } from '@meguri/domain/text/blocks';
import { countCharacters } from '@meguri/domain/text/characters';
import { LineBreaker } from 'linebreak';
import { sizeOf, textOf, toGlyphs, type Glyph, type TextDirection } from './glyphs';

/** The size of ruby, in ems of its base. */
export const RUBY_SCALE = 0.5;

/** The lines that a text is set in. */
export interface Grid {
  direction: TextDirection;
  /** The length of a line, in whole ems. */
  measure: number;
}

/** A glyph in its paragraph. */
export interface Cell extends Glyph {
  span: Span;
  /** Its share of the span's ruby, so that a base longer than a line can be split. */
  reading: string;
  start: number;
  /** How bad a line break before it would be. */
  breakCost: number;
}

export const BREAK_COSTS = { none: 0, insideRuby: 1, insideWord: 2, atPunctuation: 3 };

const OPENING = /[「『（〈《【〔［｛“‘([{]/;
const CLOSING = /[、。，．！？」』）〉》】〕］｝”’)\]},.!?]/;

export function toCells(spans: Span[], paragraphStart: number, grid: Grid): Cell[] {
  const breaks = findBreaks(textOf(spans));
  const cells: Cell[] = [];
  let start = paragraphStart;
  let unit = 0;

  const costBefore = (text: string, span: Span) => {
    const before = cells.at(-1);
    if (breaks.has(unit)) {
      return span.ruby && before?.span === span ? BREAK_COSTS.insideRuby : BREAK_COSTS.none;
    }
    const isAtPunctuation = CLOSING.test(text) || OPENING.test(before?.text ?? '');
    return isAtPunctuation ? BREAK_COSTS.atPunctuation : BREAK_COSTS.insideWord;
  };

  const pieces = spans.map((span, index) => ({
    span,
    glyphs: toGlyphs(span.text, grid.direction, spans[index - 1]?.text, spans[index + 1]?.text),
  }));
  pieces.forEach(({ span, glyphs }, index) => {
    const ruby = toGlyphs(span.ruby ?? '', grid.direction);
    const mayOverhang = isFreeForRuby(pieces[index - 1]) && isFreeForRuby(pieces[index + 1]);
    const rubySize = (sizeOf(ruby) - (mayOverhang ? 2 : 0)) * RUBY_SCALE;
    const padding = paddingFor(rubySize, sizeOf(glyphs), grid) / glyphs.length;
    const shareAt = (place: number) => Math.round((place * ruby.length) / glyphs.length);

    glyphs.forEach(({ text, form, size }, place) => {
      const reading = span.ruby ? textOf(ruby.slice(shareAt(place), shareAt(place + 1))) : '';
      const breakCost = costBefore(text, span);
      cells.push({ text, form, size: size + padding, span, reading, start, breakCost });
      start += countCharacters(text);
      unit += text.length;
    });
  });
  return cells;
}

/** The UTF-16 offsets at which Unicode allows a new line, by its strict rules for Japanese. */
function findBreaks(text: string): Set<number> {
  const breaker = new LineBreaker(text);
  const breaks = new Set<number>();
  for (let found = breaker.nextBreak(); found; found = breaker.nextBreak()) {
    breaks.add(found.position);
  }
  return breaks;
}

/** Ruby may reach one of its characters into the margin, or over a neighbour that has no marks. */
function isFreeForRuby(neighbour: { span: Span; glyphs: Glyph[] } | undefined): boolean {
  return (
    !neighbour ||
    (!neighbour.span.ruby && !neighbour.span.emphasis && sizeOf(neighbour.glyphs) >= 2 * RUBY_SCALE)
  );
}

/** A base that is shorter than its ruby is spaced out to whole squares, which keeps the grid. */
function paddingFor(rubySize: number, baseSize: number, { measure }: Grid): number {
  return rubySize > baseSize ? Math.max(0, Math.min(Math.ceil(rubySize), measure) - baseSize) : 0;
}
