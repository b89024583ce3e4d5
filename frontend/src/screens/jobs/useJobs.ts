import type { Genre } from '@meguri/domain/genre';
import { stateOfJob, type JobRequest } from '@meguri/domain/job';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { jobKeys } from '../../shared/hooks/useJob';
import { pagedQuery, usePaged, type Paged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { useViewer } from '../../shared/hooks/useViewer';
import { today } from '../../shared/transforms/calendarDay';
import { closeJob, fetchOpenJobs, fetchOwnJobs } from './JobsService';

export function useOpenJobs(genre: Genre | null): Paged<JobRequest> {
  const session = useSession();
  const client = useQueryClient();
  const { blockedIds } = useViewer();
  const list = usePaged(
    pagedQuery(jobKeys.list('open', genre), cursor => fetchOpenJobs(session, genre, cursor)),
  );

  // A tab stays mounted, so nothing else would read it again.
  useFocusEffect(
    useCallback(() => {
      const queryKey = jobKeys.list('open', genre);
      void client.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    }, [client, genre]),
  );

  // The cache may be from yesterday.
  const day = today();
  const isListed = (job: JobRequest) =>
    stateOfJob(job, day) === 'open' && !blockedIds.includes(job.ownerId);
  return { ...list, items: list.items?.filter(isListed) };
}

export function useOwnJobs(): Paged<JobRequest> {
  const session = useSession();
  return usePaged(pagedQuery(jobKeys.list('own'), cursor => fetchOwnJobs(session, cursor)));
}

export function useCloseJob(jobId: string) {
  const session = useSession();
  const client = useQueryClient();
  return useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: () => closeJob(session, jobId),
    onSuccess: () => void client.invalidateQueries({ queryKey: jobKeys.list() }),
  });
}
