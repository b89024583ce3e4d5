import type { Work } from '@meguri/domain/work';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '../transforms/page';
import { changeCachedItems } from './listCache';

type WorkList = InfiniteData<Page<Work, unknown>>;

/** Every paged list of works has a key from here, so that a change reaches all of them at once. */
export const workKeys = {
  one: (workId: string) => ['work', workId] as const,
  list: (...name: unknown[]) => ['works', ...name] as const,
  place: (...inSeries: unknown[]) => ['placeInSeries', ...inSeries] as const,
};

export function findListedWork(client: QueryClient, workId: string): Work | undefined {
  return client
    .getQueriesData<WorkList>({ queryKey: workKeys.list() })
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
    .find(work => work.id === workId);
}

/** Changes a work wherever it is cached. Null takes it out. */
export function changeCachedWork(
  client: QueryClient,
  workId: string,
  change: (work: Work) => Work | null,
): void {
  client.setQueryData<Work | null>(workKeys.one(workId), work => work && change(work));
  changeCachedItems<Work>(client, { queryKey: workKeys.list() }, work =>
    work.id === workId ? change(work) : work,
  );
}

/** Puts the server's word on a work everywhere. Null says that it is gone. */
export function putWork(client: QueryClient, workId: string, work: Work | null): void {
  changeCachedWork(client, workId, () => work);
  client.setQueryData(workKeys.one(workId), work);
}

/** After publishing, editing or deleting. A drawn feed stays as it is. */
export async function refreshWorks(client: QueryClient, workId: string): Promise<void> {
  await Promise.all([
    client.invalidateQueries({ queryKey: workKeys.one(workId) }),
    client.invalidateQueries({ queryKey: workKeys.list() }),
    client.invalidateQueries({ queryKey: workKeys.place() }),
  ]);
}
