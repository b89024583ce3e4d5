import type { TEXT_DIRECTIONS } from '@meguri/domain/genre';
import { memoize, sumBy } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { groupAdjacent } from './groupAdjacent';

export type TextDirection = (typeof TEXT_DIRECTIONS)[number];

/**
 * How a glyph stands in a column. React Native cannot ask a font for its vertical forms, so they
 * are made by moving or turning the horizontal ones.
 */
export type Form = 'upright' | 'corner' | 'small' | 'fitted' | 'turned' | 'flipped' | 'sideways';

export interface Glyph {
  text: string;
  form: Form;
  /** The room that it takes along the line, in ems. */
  size: number;
}

const FULL_WIDTH_FORMS: [RegExp, Form][] = [
  [/^[、。，．]/, 'corner'],
  [/^[ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶㇰ-ㇿ]/, 'small'],
  [/^[ー〜～〰]/, 'flipped'],
  [/^[〈-】〔-〛〝-〟（）［］｛｝｟｠＜＞＝゠：；－＿｜￣‥…⋯—―−←-↓─-╿]/, 'turned'],
  [/[\u{1F000}-\u{1FAFF}]|\uFE0F/u, 'fitted'],
  [/^[§±×÷†‡‰※‼⁇-⁉℃\u2150-\u2BFF]/, 'upright'],
  [/^[\u1100-\u11FF\u2E80-\uA4CF\uAC00-\uD7FF\uF900-\uFAFF\u{20000}-\u{3FFFF}]/u, 'upright'],
  [/^[\uFE10-\uFE19\uFE30-\uFE6F\uFF01-\uFF60\uFFE0-\uFFE6]/, 'upright'],
];

// Fonts differ and cannot be measured ahead of drawing, so these are the widths of a broad one.
const PROPORTIONAL_SIZES: [RegExp, number][] = [
  [/^[\u200B-\u200F\u2060\uFEFF]/, 0],
  [/^[ ijl.,:;'!|]/, 0.31],
  [/^[frtI()[\]"/-]/, 0.41],
  [/^[mMW]/, 1.06],
  [/^[w@%&]/, 0.95],
  [/^[a-z\d?ß-ÿ｡-ﾟ]/, 0.58],
];
const OTHER_PROPORTIONAL_SIZE = 0.72;

const STANDING_FORMS: [RegExp, Form][] = [
  [/^(\d\d|[!?]{2})$/, 'fitted'],
  [/^[A-Za-z\d!?%&#@*+]$/, 'upright'],
  [/^[“”‘’]$/, 'turned'],
];

const STARTS_IN_LATIN = /^ ?[!-~]/;
const ENDS_IN_LATIN = /[!-~] ?$/;

function lookUp<T>(table: [RegExp, T][], text: string): T | undefined {
  return table.find(([pattern]) => pattern.test(text))?.[1];
}

const toGlyph = memoize((text: string): Glyph => {
  const form = lookUp(FULL_WIDTH_FORMS, text);
  return form
    ? { text, form, size: 1 }
    : { text, form: 'sideways', size: lookUp(PROPORTIONAL_SIZES, text) ?? OTHER_PROPORTIONAL_SIZE };
});

/** `before` and `after` are the text on the other side of a mark, where Latin text may go on. */
export function toGlyphs(text: string, direction: TextDirection, before = '', after = ''): Glyph[] {
  const glyphs = Array.from(splitGraphemes(text), grapheme => toGlyph(grapheme));
  if (direction === 'horizontal' || !glyphs.some(isSideways)) {
    return glyphs;
  }
  const runs = groupAdjacent(glyphs.map(joinLatin), (a, b) => isSideways(a) === isSideways(b));
  const goesOn = (index: number) =>
    (index === 0 && ENDS_IN_LATIN.test(before)) ||
    (index === runs.length - 1 && STARTS_IN_LATIN.test(after));
  return runs.flatMap((run, index) => (goesOn(index) ? run : standUp(run)));
}

/** A dash or an ellipsis within Latin text is part of it. */
function joinLatin(glyph: Glyph, index: number, all: Glyph[]): Glyph {
  const isWithin = [all[index - 1], all[index + 1]].every(near => !near || isSideways(near));
  return isWithin && /^[—…]$/.test(glyph.text) ? { ...glyph, form: 'sideways' } : glyph;
}

/** A lone letter, a number of two digits or `!?` stands in one square of a column. */
function standUp(glyphs: Glyph[]): Glyph[] {
  const text = textOf(glyphs).trim();
  const form = lookUp(STANDING_FORMS, text);
  const first = glyphs.findIndex(glyph => text.startsWith(glyph.text));
  return form
    ? [...glyphs.slice(0, first), { text, form, size: 1 }, ...glyphs.slice(first + text.length)]
    : glyphs;
}

export function isSideways({ form }: Glyph): boolean {
  return form === 'sideways';
}

export function textOf(pieces: { text: string }[]): string {
  return pieces.map(piece => piece.text).join('');
}

export function sizeOf(glyphs: Glyph[]): number {
  return sumBy(glyphs, glyph => glyph.size);
}
