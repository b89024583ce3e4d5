import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import type { Page } from '../transforms/page';
import { changeCachedItems } from './listCache';

const AUTHOR_FIELDS = ['creatorId', 'ownerId', 'actorId'];

const listSchema = z.object({ pages: z.array(z.object({ items: z.custom(Array.isArray) })) });

function isList(data: unknown): data is InfiniteData<Page<unknown, unknown>> {
  return listSchema.safeParse(data).success;
}

/** Names stay for the list of blocked users, and what is transient never reaches the device. */
function isSwept({ meta, queryKey }: Query): boolean {
  return queryKey[0] !== 'profile' && !meta?.isTransient;
}

/**
 * Keeps some people's works, requests, threads and notifications out of the cache. What an open
 * screen holds goes when that screen closes. Returns the way to stop.
 */
export function forgetPeople(client: QueryClient, uids: string[]): () => void {
  const cache = client.getQueryCache();
  const people = new Set<unknown>(uids);
  // Grows by the ids of what they own: pages are cached under their work's, messages their request's.
  const unwantedInKeys = new Set(people);

  function isTheirs(record: unknown): record is { id?: string } {
    return isPlainObject(record) && AUTHOR_FIELDS.some(field => people.has(record[field]));
  }

  function takeOutRecords({ queryKey, state: { data } }: Query): void {
    const records = isList(data) ? data.pages.flatMap(page => page.items) : [data];
    const theirs = records.filter(isTheirs);
    theirs.flatMap(record => record.id ?? []).forEach(id => unwantedInKeys.add(id));

    if (isList(data) && theirs.length > 0) {
      changeCachedItems(client, { queryKey, exact: true }, item => (isTheirs(item) ? null : item));
    }
  }

  function removeIfUnwanted(query: Query): void {
    const isUnwanted =
      isTheirs(query.state.data) || query.queryKey.some(part => unwantedInKeys.has(part));
    if (isUnwanted && query.getObserversCount() === 0) {
      cache.remove(query);
    }
  }

  function sweep(queries: Query[]): void {
    const swept = queries.filter(isSwept);
    swept.forEach(takeOutRecords);
    swept.forEach(removeIfUnwanted);
  }

  sweep(cache.getAll());
  return cache.subscribe(event => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData || event.type === 'observerRemoved') {
      sweep([event.query as Query]);
    }
  });
}
