import { useQuery, useQueryClient } from '@tanstack/react-query';
import { findListedWork, workKeys } from '../services/workCache';
import { fetchWork } from '../services/workService';
import { useSession } from './useSession';

/** Starts from the card that a list already holds. The data is null for a work that is gone. */
export function useWork(workId: string) {
  const session = useSession();
  const client = useQueryClient();
  return useQuery({
    queryKey: workKeys.one(workId),
    queryFn: () => fetchWork(session, workId),
    initialData: () => findListedWork(client, workId),
  });
}
