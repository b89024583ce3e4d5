import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { logFailure } from '../../shared/services/notices';
import { putWork } from '../../shared/services/workCache';
import { watchWork } from '../../shared/services/workService';

/** While a work is open, its likes, edits, price and removal show at once, in every list too. */
export function useLiveWork(workId: string): void {
  const session = useSession();
  const client = useQueryClient();
  useEffect(
    () =>
      watchWork(session, workId, {
        onChange: work => putWork(client, workId, work),
        onError: logFailure,
      }),
    [client, session, workId],
  );
}
