import { useEffect, useLayoutEffect, useState } from 'react';
import { useIsOnline } from './useIsOnline';
import type { Paged } from './usePaged';

// Fewer items may not fill the screen, and then no scrolling would ask for more.
const MIN_ITEMS = 10;

/** Gives a list's `onEndReached`. A new `listKey` says that it is another list now. */
export function useLoadMore({ items, isFetching, loadMore }: Paged<unknown>, listKey?: unknown) {
  const isOnline = useIsOnline();
  const [countAtEnd, setCountAtEnd] = useState(0);

  // Filters may take out all that a page brought, so ask until the list has grown.
  const wantsMore = items !== undefined && items.length <= Math.max(MIN_ITEMS, countAtEnd);
  useEffect(() => {
    if (wantsMore && isOnline && !isFetching) {
      loadMore();
    }
  });
  useLayoutEffect(() => setCountAtEnd(0), [listKey]);

  return () => setCountAtEnd(items?.length ?? 0);
}
