import type { InfiniteData, QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';
import type { Page } from '../transforms/page';

/** Changes the items of paged lists. Null takes an item out. */
export function changeCachedItems<Item>(
  client: QueryClient,
  lists: QueryFilters,
  change: (item: Item) => Item | null,
): void {
  for (const query of client.getQueryCache().findAll(lists)) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const list = data as InfiniteData<Page<Item, unknown>> | undefined;
    if (list?.pages.some(page => page.items.some(item => change(item) !== item))) {
      const pages = list.pages.map(page => ({
        ...page,
        items: page.items.map(change).filter(item => item !== null),
      }));
      // News of one item says nothing of the rest, so a stale list stays stale.
      client.setQueryData(query.queryKey, { ...list, pages }, { updatedAt: dataUpdatedAt });
      if (isInvalidated) {
        query.invalidate();
      }
    }
  }
}

/** After a write. Invalidating alone lets a first load that is under way bring its older answer. */
export function readAgain(client: QueryClient, queryKey: QueryKey): void {
  void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
}
