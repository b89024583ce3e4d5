import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Cursor, Page } from '../transforms/page';

/** A list that comes in pages, as `PagedList` shows it. */
export interface Paged<Item> {
  /** Undefined until the server or the cache has answered. */
  items: Item[] | undefined;
  hasMore: boolean;
  error: unknown;
  isFetching: boolean;
  loadMore: () => void;
  /** Asks again for the page that failed. */
  retry: () => void;
  refresh: () => Promise<unknown>;
}

export type Pages<Item, Next = Cursor> = InfiniteData<Page<Item, Next>>;

export type PagedQuery<Item, Next = Cursor> = UseInfiniteQueryOptions<
  Page<Item, Next>,
  Error,
  Pages<Item, Next>,
  QueryKey,
  Next | null
>;

export function pagedQuery<Item, Next = Cursor>(
  queryKey: QueryKey,
  fetchPage: (cursor: NoInfer<Next> | null) => Promise<Page<Item, NoInfer<Next>>>,
): PagedQuery<Item, NoInfer<Next>> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam as Next | null),
    initialPageParam: null,
    getNextPageParam: page => page.next,
  };
}

export function usePaged<Item, Next>(options: PagedQuery<Item, Next>): Paged<Item> {
  const query = useInfiniteQuery(options);
  const { data, error, hasNextPage, isFetching, isFetchNextPageError } = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);

  return {
    items,
    hasMore: hasNextPage,
    error,
    isFetching,
    loadMore: () => {
      if (hasNextPage && !isFetchNextPageError) {
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
    retry: () => void (isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    refresh: query.refetch,
  };
}
