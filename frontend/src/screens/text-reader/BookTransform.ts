import type { Outline } from '@meguri/domain/text/outline';
import { range } from 'es-toolkit';
import { MAX_PARAGRAPH_UNITS } from '../../shared/components/prose/layout/rows';

// A position counts the visible characters before a place, so size and direction do not move it.

export interface Chapter {
  title: string;
  start: number;
}

/** The map of a text, by position. */
export interface Book {
  length: number;
  chunkStarts: number[];
  chapters: Chapter[];
}

// No row is longer, so the first and last rows of a chunk always reach into its neighbours.
const NEAR_CHARACTERS = MAX_PARAGRAPH_UNITS + 1;

export function toBook({ chunkLengths, chapters }: Outline): Book {
  let length = 0;
  const chunkStarts = chunkLengths.map(chunkLength => {
    length += chunkLength;
    return length - chunkLength;
  });
  return {
    length,
    chunkStarts,
    chapters: chapters.map(({ title, chunk, offset }) => ({
      title,
      start: (chunkStarts[chunk] ?? 0) + offset,
    })),
  };
}

export function chunkAt({ chunkStarts }: Book, position: number): number {
  return chunkStarts.findLastIndex(start => start <= Math.max(0, position));
}

export function chunksNear(book: Book, position: number, reach = NEAR_CHARACTERS): number[] {
  return range(chunkAt(book, position - reach), chunkAt(book, position + reach) + 1);
}

/** Which of some lines, pages or chapters holds a position. It is -1 before the first. */
export function indexAt(items: { start: number }[], position: number): number {
  return items.findLastIndex(item => item.start <= position);
}

/** Only the very end is 100. */
export function percentAt({ length }: Book, position: number): number {
  return position >= length ? 100 : Math.min(99, Math.round((100 * position) / length));
}
