import type { Span } from '@meguri/domain/text/blocks';
import { minBy, rangeRight } from 'es-toolkit';
import { BREAK_COSTS, toCells, type Cell, type Grid } from './cells';
import { isSideways, sizeOf, textOf } from './glyphs';
import { groupAdjacent } from './groupAdjacent';

/** A stretch of one line with the same marks. `offset` and `size` are in ems. */
export interface Segment {
  text: string;
  ruby: string;
  dots: number;
  offset: number;
  size: number;
}

const HANGING = /^[、。，． \u3000]$/;
const ARITHMETIC_ERROR = 1e-6;

/** Breaks a paragraph into lines. A blank paragraph is one line without cells. */
export function breakLines(spans: Span[], start: number, grid: Grid) {
  const cells = toCells(spans, start, grid);
  const lines: { start: number; cells: Cell[] }[] = [];
  let from = 0;
  do {
    const to = bestBreak(cells, from, firstOverflowing(cells, from, grid));
    lines.push({ start: cells[from]?.start ?? start, cells: onGrid(cells.slice(from, to), grid) });
    from = to;
  } while (from < cells.length);
  return lines;
}

/** Where a cell ends. In a column, what follows Latin text starts at a whole square again. */
function endOf(cell: Cell, next: Cell | undefined, offset: number, { direction }: Grid): number {
  const end = offset + cell.size;
  const rejoinsGrid = direction === 'vertical' && isSideways(cell) && next && !isSideways(next);
  return rejoinsGrid ? Math.ceil(end - ARITHMETIC_ERROR) : end;
}

function onGrid(cells: Cell[], grid: Grid): Cell[] {
  let offset = 0;
  return cells.map((cell, index) => {
    const size = endOf(cell, cells[index + 1], offset, grid) - offset;
    offset += size;
    return isSideways(cell) ? { ...cell, size } : cell;
  });
}

/** One comma, full stop or space may hang in the margin, as in a printed book. */
function firstOverflowing(cells: Cell[], from: number, grid: Grid): number {
  let offset = 0;
  for (let index = from, cell = cells[index]; cell; cell = cells[++index]) {
    offset = endOf(cell, cells[index + 1], offset, grid);
    if (offset > grid.measure + ARITHMETIC_ERROR && index > from) {
      return HANGING.test(cell.text) && !cell.span.ruby ? index + 1 : index;
    }
  }
  return cells.length;
}

/** The last of the least bad breaks. */
function bestBreak(cells: Cell[], from: number, limit: number): number {
  const candidates = rangeRight(from + 1, limit + 1);
  return minBy(candidates, index => cells[index]?.breakCost ?? BREAK_COSTS.none) ?? limit;
}

export function toSegments(cells: Cell[]): Segment[] {
  const isPlain = ({ span }: Cell) => !span.ruby && !span.emphasis;
  const groups = groupAdjacent(cells, (a, b) => a.span === b.span || (isPlain(a) && isPlain(b)));
  let end = 0;
  return groups.map(group => {
    const size = sizeOf(group);
    const ruby = group.map(cell => cell.reading).join('');
    // There is room for only one of the two, and the reading says more.
    const dots = group[0].span.emphasis && ruby === '' ? Math.max(1, Math.round(size)) : 0;
    const offset = end;
    end += size;
    return { text: textOf(group), ruby, dots, offset, size };
  });
}
