import type { Genre } from '@meguri/domain/genre';
import type { Page } from '../../shared/transforms/page';

export const PAGE_SIZE = 20;
const MAX_READ_SIZE = 160;
/** The order is random, so after this many unwanted works in a row next to none is left. */
const MAX_PASSED_IN_A_ROW = 1_000;

export interface FeedFilter {
  genre: Genre | null;
  tag: string | null;
}

/** One random set: a lap of the ring from `start`. */
export interface Draw extends FeedFilter {
  start: number;
  /** The first work of the set before, which this one does not begin with if it can help it. */
  notFirstId: string | null;
}

interface Keyed {
  id: string;
  randKey: number;
}

/** How far a lap has come: from `start` up to 1, then, once wrapped, from 0 up to `start`. */
export interface LapPosition {
  start: number;
  hasWrapped: boolean;
  after: Keyed | null;
}

export interface Ring<Item> {
  /** The next works of the position's stretch, by ascending key. */
  read: (position: LapPosition, count: number) => Promise<Item[]>;
  accepts: (item: Item) => boolean;
}

export async function drawFirstPage<Item extends Keyed>(
  ring: Ring<Item>,
  { start, notFirstId }: Pick<Draw, 'start' | 'notFirstId'>,
): Promise<Page<Item, LapPosition>> {
  const page = await drawPage(ring, { start, hasWrapped: false, after: null });
  const [first, second] = page.items;
  return second && first?.id === notFirstId
    ? drawPage(ring, { start: second.randKey, hasWrapped: false, after: null })
    : page;
}

/** Reads on until the page is full or the lap is over, since filters may thin what is read. */
export async function drawPage<Item extends Keyed>(
  ring: Ring<Item>,
  from: LapPosition,
): Promise<Page<Item, LapPosition>> {
  const items: Item[] = [];
  let position = from;
  let passedOver = 0;
  let passedInARow = 0;

  while (passedInARow < MAX_PASSED_IN_A_ROW) {
    // The more that was filtered out so far, the more is read at once.
    const count = Math.min(MAX_READ_SIZE, Math.max(PAGE_SIZE - items.length, passedOver));
    const read = await ring.read(position, count);
    for (const item of read) {
      position = { ...position, after: { id: item.id, randKey: item.randKey } };
      const isWanted = ring.accepts(item) && !items.some(({ id }) => id === item.id);
      passedInARow = isWanted ? 0 : passedInARow + 1;
      if (!isWanted) {
        passedOver += 1;
      } else if (items.push(item) === PAGE_SIZE) {
        return { items, next: position };
      }
    }
    if (read.length < count) {
      if (position.hasWrapped) {
        break;
      }
      position = { ...position, hasWrapped: true, after: null };
    }
  }
  return { items, next: null };
}
