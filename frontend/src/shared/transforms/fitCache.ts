import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

type SavedQuery = DehydratedState['queries'][number];

// Android cannot read back a value over 2 MB, and a character takes up to three bytes.
const MAX_CACHE_CHARACTERS = 600_000;

/** Chooses what the device keeps: what is on screen, then the newest, and of lists the first page. */
export function fitCache(
  queries: SavedQuery[],
  isOnScreen: (queryHash: string) => boolean,
): SavedQuery[] {
  const byWorth = orderBy(
    queries,
    [query => isOnScreen(query.queryHash), query => query.state.dataUpdatedAt],
    ['desc', 'desc'],
  );
  let room = MAX_CACHE_CHARACTERS;
  return byWorth.map(asLastSuccess).filter(query => {
    const size = JSON.stringify(query).length;
    const fits = size <= room;
    room -= fits ? size : 0;
    return fits;
  });
}

function asLastSuccess(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: { ...query.state, data: kept, status: 'success', error: null, fetchFailureReason: null },
  };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
