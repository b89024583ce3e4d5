import {
  dehydrate,
  hydrate,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  type DehydratedState,
} from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { AppState } from 'react-native';
import { z } from 'zod';
import { version } from '../../../../package.json';
import { fitCache } from '../transforms/fitCache';
import { readStored, removeStored, writeStored } from './deviceStorage';
import { logFailure, showFailure } from './notices';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isTransient` keeps a query out of the offline cache. */
    queryMeta: { isTransient?: boolean };
    /** A failed mutation shows a notice, unless its screen shows the failure itself. */
    mutationMeta: { showsOwnFailure?: boolean };
  }
}

const CACHE_KEY = 'cache';
const FRESH_MS = 30_000;
const KEPT_MS = 24 * 60 * 60_000;
const SAVE_EVERY_MS = 1_000;

const savedCacheSchema = z.object({
  uid: z.string(),
  version: z.string(),
  queries: z.custom<DehydratedState['queries']>(Array.isArray),
});

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logFailure }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, { meta }) =>
        meta?.showsOwnFailure ? logFailure(error) : showFailure(error),
    }),
    defaultOptions: {
      queries: { staleTime: FRESH_MS, gcTime: KEPT_MS, retry: false, refetchOnWindowFocus: false },
      // Offline, a mutation must fail with a message, not wait and land later.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Fills the client with what this user last saw. Another version may have cached other shapes. */
export async function restoreCache(client: QueryClient, uid: string): Promise<void> {
  const saved = await readStored(CACHE_KEY, savedCacheSchema);
  if (saved?.uid === uid && saved.version === version) {
    hydrate(client, { queries: saved.queries, mutations: [] });
    await client.invalidateQueries();
  }
}

/** Saves the cache as it changes, and refreshes it after an outage. Returns the way to stop. */
export function maintainCache(client: QueryClient, uid: string): () => void {
  const save = throttle(() => void saveCache(client, uid).catch(logFailure), SAVE_EVERY_MS, {
    edges: ['trailing'],
  });
  const appState = AppState.addEventListener('change', save.flush);
  const stopSaving = client.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') {
      save();
    }
  });
  // A write that timed out may have landed after all.
  const stopRefreshing = onlineManager.subscribe(isOnline => {
    if (isOnline) {
      void client.invalidateQueries(undefined, { cancelRefetch: false });
    }
  });
  return () => {
    appState.remove();
    stopSaving();
    stopRefreshing();
    save.cancel();
  };
}

function saveCache(client: QueryClient, uid: string): Promise<void> {
  const { queries } = dehydrate(client, {
    shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.isTransient,
  });
  const isOnScreen = (hash: string) => Boolean(client.getQueryCache().get(hash)?.observers.length);
  return writeStored(CACHE_KEY, { uid, version, queries: fitCache(queries, isOnScreen) });
}

export function forgetCache(): Promise<void> {
  return removeStored([CACHE_KEY]);
}
