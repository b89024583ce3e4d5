import { isCoveredFor } from '@meguri/domain/filters';
import type { Work } from '@meguri/domain/work';
import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useViewer } from './useViewer';

const revealedQuery = queryOptions({
  queryKey: ['revealedWorks'],
  queryFn: skipToken,
  initialData: [] as string[],
  meta: { isTransient: true },
});

/** A sensitive work stays covered until tapped, and then stays open until the app closes. */
export function useSensitiveCover(work: Work) {
  const client = useQueryClient();
  const viewer = useViewer();
  const { data: revealedIds } = useQuery(revealedQuery);
  return {
    isCovered: isCoveredFor(viewer, work) && !revealedIds?.includes(work.id),
    reveal: () => {
      client.setQueryData(revealedQuery.queryKey, (ids = []) => [...ids, work.id]);
    },
  };
}
