import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from '../limits';
import { countCharacters } from './characters';
import { isVerbatim, tokenize, visibleText } from './tokens';

// Hidden notes could otherwise make 300 visible characters of any size.
export const MAX_EXCERPT_UNITS = 6_000;

export function hasVisibleText(source: string): boolean {
  return visibleText(source).trim() !== '';
}

/** The start of a body that anyone may read, with its markup. A short paid text shows half. */
export function toExcerpt(body: string, isPaid: boolean): string {
  const length = countCharacters(visibleText(body).trimEnd());
  const characters = isPaid && length <= LIMITS.excerpt ? Math.floor(length / 2) : LIMITS.excerpt;
  return body.slice(0, findCut(body, { characters, units: MAX_EXCERPT_UNITS }));
}

interface CutLimit {
  /** Visible characters before the cut. */
  characters: number;
  /** UTF-16 units of source before the cut. */
  units: number;
}

/** The last offset within the limit that is between graphemes and outside markup. */
export function findCut(source: string, limit: CutLimit): number {
  let cut = 0;
  let characters = 0;
  for (const token of tokenize(source)) {
    const canSplit = isVerbatim(token);
    for (const piece of canSplit ? splitGraphemes(token.text) : [token.text]) {
      const end = canSplit ? cut + piece.length : token.end;
      characters += countCharacters(piece);
      if (characters > limit.characters || end > limit.units) {
        return cut;
      }
      cut = end;
    }
  }
  return cut;
}
