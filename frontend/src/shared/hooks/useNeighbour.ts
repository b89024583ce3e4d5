import type { Work } from '@meguri/domain/work';
import { compact } from 'es-toolkit';
import { fetchNeighbour } from '../services/linkService';
import { workKeys } from '../services/workCache';
import { pagedQuery, usePaged } from './usePaged';
import { useSession } from './useSession';

/** The previous or next part. It is held as a list of one, so that a deletion reaches it. */
export function useNeighbour(work: Work, side: 'previous' | 'next'): Work | undefined {
  const session = useSession();
  const { items } = usePaged({
    ...pagedQuery(workKeys.list(side, work.seriesId, work.seriesOrder), async () => ({
      items: compact([await fetchNeighbour(session, work, side)]),
      next: null,
    })),
    enabled: work.seriesId !== null,
    staleTime: 0,
  });
  return items?.[0];
}
