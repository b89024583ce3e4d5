import type { WorkFields } from '@meguri/domain/work';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '../../../shared/hooks/useSession';
import { putWork, refreshWorks } from '../../../shared/services/workCache';
import type { Draft } from '../drafts/draft';
import { draftsQuery } from '../drafts/useDrafts';
import { publishDraft } from './PublishService';
import type { UploadStatus } from './UploadTransform';

interface Attempt {
  draft: Draft;
  fields: WorkFields;
}

/** Leaving the screen cancels. What was sent by then is not sent again. */
export function usePublish(draftId: string) {
  const session = useSession();
  const client = useQueryClient();
  const [status, setStatus] = useState<UploadStatus>({});
  const [isPublic, setIsPublic] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const mutation = useMutation({
    meta: { showsOwnFailure: true },
    // A cancelled attempt ends before the next begins.
    scope: { id: draftId },
    mutationFn: ({ draft, fields, signal }: Attempt & { signal: AbortSignal }) =>
      publishDraft(session, draft, {
        fields,
        signal,
        onStatus: (pageId, pageStatus) => setStatus(all => ({ ...all, [pageId]: pageStatus })),
        onPublished: () => setIsPublic(true),
      }),
    onSuccess: work => {
      putWork(client, work.id, work);
      void client.invalidateQueries(draftsQuery(session));
      // Also after a Cancel that came too late: the form must not outlive its draft.
      setIsDone(true);
    },
    // The work may be public although its links failed.
    onSettled: () => void refreshWorks(client, draftId),
  });

  function start(attempt: Attempt): void {
    // Or the first of two quick taps could never be cancelled.
    running.current?.abort();
    running.current = new AbortController();
    setStatus({});
    setIsPublic(false);
    mutation.mutate({ ...attempt, signal: running.current.signal });
  }

  function stop(): void {
    running.current?.abort();
    mutation.reset();
  }

  const { variables: attempt, error } = mutation;
  return { attempt, error, status, isPublic, isDone, start, stop };
}

export type Publishing = ReturnType<typeof usePublish>;
