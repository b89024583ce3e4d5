import type { Work } from '@meguri/domain/work';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { chunkQuery } from '../../shared/hooks/useWorkContent';
import { workKeys } from '../../shared/services/workCache';

/** Fetches some chunks of a text side by side. */
export function useChunks(work: Work, orders: number[]) {
  const session = useSession();
  const client = useQueryClient();
  const chunks = useQueries({ queries: orders.map(order => chunkQuery(session, work, order)) });

  // A chunk is refused once its work has been edited, priced or removed. The work says which.
  const hasFailed = chunks.some(chunk => chunk.isError);
  useEffect(() => {
    if (hasFailed) {
      void client.invalidateQueries({ queryKey: workKeys.one(work.id) });
    }
  }, [client, hasFailed, work.id]);

  return chunks;
}
