import type { Size } from '@meguri/domain/imagePlan';
import { slicesOf, type Slice, type WorkPage } from '@meguri/domain/workContent';
import { clamp } from 'es-toolkit';

const PRELOADED_FILES = 4;
// A scroll view rounds the offset that it is sent to.
const ROUNDING_PX = 1;
// The end is a screen tall, with its panel in the middle.
const END_PANEL_SCREENS = 0.5;

/** What is at the top of the screen. The page after the last is the reader's end. */
export interface Place {
  page: number;
  /** The fraction of that page that has scrolled past. */
  within: number;
}

interface Span {
  top: number;
  height: number;
}

/** Pages under one another: all of a strip, or the one page of a pager's screen. */
export interface Column extends Size {
  rows: (Span & { page: WorkPage })[];
}

/** One file, and where in its column it is drawn. */
export interface Tile extends Span {
  slice: Slice;
  page: WorkPage;
}

/** Edges are rounded, not heights, so that neighbours always meet. */
function stack<T>(items: T[], heightOf: (item: T) => number, from: number) {
  let edge = from;
  return items.map(item => {
    const top = Math.round(edge);
    edge += heightOf(item);
    return { item, top, height: Math.round(edge) - top };
  });
}

export function toColumn(pages: WorkPage[], width: number): Column {
  const heightOf = (page: WorkPage) => Math.max(1, (width * page.height) / page.width);
  const rows = stack(pages, heightOf, 0).map(({ item, ...span }) => ({
    ...span,
    page: item,
  }));
  return { rows, width, height: Math.max(0, ...rows.map(bottomOf)) };
}

export function tilesOf({ rows }: Column, size: 'view' | 'full'): Tile[] {
  return rows.flatMap(({ page, top, height }) => {
    const rendition = size === 'full' && page.full ? page.full : page;
    const heightOf = (slice: Slice) => (height * slice.height) / rendition.height;
    return stack(slicesOf(rendition), heightOf, top).map(({ item, ...span }) => ({
      ...span,
      slice: item,
      page,
    }));
  });
}

export function tilesBetween(tiles: Tile[], top: number, bottom: number): Tile[] {
  return tiles.filter(tile => bottomOf(tile) > top && tile.top < bottom);
}

export function offsetOf(column: Column, { page, within }: Place): number {
  const row = column.rows.find(candidate => candidate.page.order === page);
  return row ? row.top + within * row.height : column.height;
}

export function placeAt({ rows }: Column, offset: number): Place {
  const row = rows.find(candidate => bottomOf(candidate) > offset + ROUNDING_PX);
  return row
    ? { page: row.page.order, within: (offset - row.top) / row.height }
    : { page: (rows.at(-1)?.page.order ?? 0) + 1, within: 0 };
}

/** The page asked for, or else the saved place. A work that was finished starts afresh. */
export function startingPlace(
  saved: Place | undefined,
  asked: number | undefined,
  total: number,
): Place {
  const exists = (page = -1) => Number.isInteger(page) && page >= 0 && page < total;
  const page = [asked, saved?.page].find(exists) ?? 0;
  return { page, within: saved?.page === page ? saved.within : 0 };
}

/**
 * A strip is finished once its end panel is in view. Its last pixel is no test of that: a finger
 * stops anywhere, and the last report of a fling comes after the reader may have closed.
 */
export function settledPlace(strip: Column, place: Place, frame: Size): Place {
  const rest = strip.height - offsetOf(strip, place);
  return rest <= END_PANEL_SCREENS * frame.height ? placeAt(strip, strip.height) : place;
}

/** How far a column can scroll before its foot leaves the foot of the screen. */
export function scrollRange(column: Column, frame: Size): number {
  return Math.max(0, column.height - frame.height);
}

/** The share of the work that has come into sight, from 0 to 1. */
export function progressOf(column: Column, place: Place, frame: Size, total: number): number {
  if (place.page >= total) {
    return 1;
  }
  const foot = placeAt(column, offsetOf(column, place) + frame.height);
  return clamp((foot.page + foot.within) / total, 0, 1);
}

/** The files that come after the one at the top of the screen. */
export function filesAhead(pages: WorkPage[], { page, within }: Place): string[] {
  const current = pages[page];
  const slice = current ? Math.trunc((within * current.height) / current.sliceHeight) : 0;
  return pages
    .slice(page, page + 1 + PRELOADED_FILES)
    .flatMap(slicesOf)
    .slice(slice + 1, slice + 1 + PRELOADED_FILES)
    .map(file => file.blobPath);
}

function bottomOf({ top, height }: Span): number {
  return top + height;
}
