import { otherMember, type Thread } from '@meguri/domain/job';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { jobKeys } from '../../shared/hooks/useJob';
import { pagedQuery, usePaged, type Paged, type Pages } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { useViewer } from '../../shared/hooks/useViewer';
import { logFailure } from '../../shared/services/notices';
import { fetchReadAt, fetchThreads, watchTopThread } from './JobsService';

/** Live, latest first: the replies to one's own request, or with null one's own replies to any. */
export function useThreads(jobId: string | null): Paged<Thread> {
  const session = useSession();
  const client = useQueryClient();
  const { blockedIds } = useViewer();
  const list = usePaged(
    pagedQuery(jobKeys.threads(jobId), cursor => fetchThreads(session, jobId, cursor)),
  );

  const isLoaded = list.items !== undefined;
  useEffect(() => {
    const queryKey = jobKeys.threads(jobId);
    const onChange = ([top]: Thread[]) => {
      if (!isEqual(top, client.getQueryData<Pages<Thread>>(queryKey)?.pages[0]?.items[0])) {
        void client.invalidateQueries({ queryKey });
      }
    };
    return isLoaded ? watchTopThread(session, jobId, { onChange, onError: logFailure }) : undefined;
  }, [client, session, jobId, isLoaded]);

  const isShown = (thread: Thread) => !blockedIds.includes(otherMember(thread, session.uid));
  return { ...list, items: list.items?.filter(isShown) };
}

export function useIsUnread(thread: Thread): boolean {
  const session = useSession();
  const { latest } = thread;
  const isIncoming = latest !== null && latest.senderId !== session.uid;
  const { data: readAt } = useQuery({
    queryKey: jobKeys.readAt(thread),
    queryFn: () => fetchReadAt(session, thread),
    enabled: isIncoming,
  });
  return isIncoming && readAt !== undefined && latest.createdAt > readAt;
}
