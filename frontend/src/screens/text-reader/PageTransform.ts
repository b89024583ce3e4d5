import { chunk } from 'es-toolkit';
import type { Column } from '../../shared/components/prose/layout/columns';
import { groupAdjacent } from '../../shared/components/prose/layout/groupAdjacent';
import { chunkAt, indexAt, type Book } from './BookTransform';

// Pages are counted both ways from an origin near where the reading began. So no page depends on
// text that has not been fetched, and none changes when more arrives.

export interface Page {
  /** 0 starts at the origin, and earlier pages are negative. */
  number: number;
  start: number;
  columns: Column[];
  /** Its text runs on into the next page, so any spare room belongs before it. */
  isFlushWithNext: boolean;
}

interface Paging {
  origin: number;
  columnsPerPage: number;
  /** Whether text that is not here yet comes before or after the columns. */
  hasEarlier: boolean;
  hasLater: boolean;
}

/** Chooses the origin for a reading that begins at a position, and the page that shows it. */
export function openAt(columns: Column[], book: Book, position: number, columnsPerPage: number) {
  const chunkStart = book.chunkStarts[chunkAt(book, position)] ?? 0;
  const isAtEnd = position >= book.length;
  const passed = columns.slice(0, indexAt(columns, position) + 1);
  // A forced page start in the same chunk keeps the pages as they are when read from there.
  const forced = passed.findLast(isBreak)?.start ?? 0;
  const free = isAtEnd ? chunkStart : (passed.at(-1)?.start ?? chunkStart);
  const origin = forced >= chunkStart ? forced : free;

  const pages = paginate(columns, { origin, columnsPerPage, hasEarlier: false, hasLater: false });
  const number = pages[indexAt(pages, position)]?.number ?? 0;
  return { origin, firstShown: isAtEnd ? number + 1 : number };
}

/** Leaves out blank pages, and a page at either end that more text would still fill. */
export function paginate(columns: Column[], paging: Paging): Page[] {
  const { origin, columnsPerPage, hasEarlier, hasLater } = paging;
  const earlier = columns.filter(column => column.start < origin).reverse();
  const later = columns.filter(column => column.start >= origin);
  const beforeBreaks = new Set(columns.filter((_, index) => isBreak(columns[index + 1])));

  const before = fill(earlier, columnsPerPage, hasEarlier).map(page => page.reverse());
  const after = fill(later, columnsPerPage, hasLater);
  return [...before.reverse(), ...after].map((page, index) => ({
    number: index - before.length,
    start: page[0]?.start ?? origin,
    columns: page,
    isFlushWithNext: index < before.length && !page.some(column => beforeBreaks.has(column)),
  }));
}

function fill(columns: Column[], columnsPerPage: number, hasMore: boolean): Column[][] {
  const pages = groupAdjacent(columns, (a, b) => !isBreak(a) && !isBreak(b)).flatMap(section =>
    chunk(section, columnsPerPage),
  );
  const isLastOpen = hasMore && pages.at(-1)?.length !== columnsPerPage;
  return pages
    .slice(0, isLastOpen ? -1 : undefined)
    .filter(page => page.some(column => column.text.trim() !== ''));
}

function isBreak(column: Column | undefined): boolean {
  return column?.kind === 'pageBreak';
}
