import type { ThreadId, ThreadMessage } from '@meguri/domain/job';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { pagedQuery, usePaged, type Paged, type Pages } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { logFailure } from '../../shared/services/notices';
import { fetchMessages, watchNewest } from './ThreadService';
import { findArrivals } from './ThreadTransform';

const keyOf = (thread: ThreadId) => ['messages', thread.jobRequestId, thread.creatorId];

function takeIn(client: QueryClient, thread: ThreadId, watched: ThreadMessage[]): void {
  const queryKey = keyOf(thread);
  const list = client.getQueryData<Pages<ThreadMessage>>(queryKey);
  const [newest, ...older] = list?.pages ?? [];
  const arrivals = findArrivals(newest?.items ?? [], watched);

  if (arrivals === 'gap') {
    void client.resetQueries({ queryKey });
  } else if (newest && arrivals.length > 0) {
    // A page on its way would be joined to the list as it was when it was asked for.
    void client.cancelQueries({ queryKey });
    const items = [...arrivals, ...newest.items];
    client.setQueryData(queryKey, { ...list, pages: [{ ...newest, items }, ...older] });
  }
}

/** Newest first. Older pages are read once, and new messages join the first as they come. */
export function useMessages(thread: ThreadId): Paged<ThreadMessage> {
  const session = useSession();
  const client = useQueryClient();
  const messages = usePaged({
    ...pagedQuery(keyOf(thread), cursor => fetchMessages(session, thread, cursor)),
    staleTime: Infinity,
  });

  const isLoaded = messages.items !== undefined;
  useEffect(() => {
    const onChange = (watched: ThreadMessage[]) => takeIn(client, thread, watched);
    return isLoaded ? watchNewest(session, thread, { onChange, onError: logFailure }) : undefined;
  }, [client, session, thread, isLoaded]);

  return messages;
}
