import { jobRequestSchema, threadSchema, type ThreadId } from '@meguri/domain/job';
import { paths } from '@meguri/domain/paths';
import { useLiveDocument } from './useLiveDocument';
import { useSession } from './useSession';

export const jobKeys = {
  list: (...name: unknown[]) => ['jobs', ...name] as const,
  threads: (...name: unknown[]) => ['threads', ...name] as const,
  /** Holds when the thread was last read, in milliseconds. */
  readAt: ({ jobRequestId, creatorId }: ThreadId) =>
    ['threadReadAt', jobRequestId, creatorId] as const,
};

/** Live. The data is null for a request that is gone, as a hidden one is to all but its owner. */
export function useJob(jobId: string) {
  const { uid } = useSession();
  const query = useLiveDocument(paths.jobRequest(jobId), jobRequestSchema);
  const isWithheld = query.data?.status === 'hidden' && query.data.ownerId !== uid;
  return { ...query, data: isWithheld ? null : query.data };
}

/** Live. The data is null before the first message, once it is gone, and for anyone but its members. */
export function useThread({ jobRequestId, creatorId }: ThreadId) {
  return useLiveDocument(paths.thread(jobRequestId, creatorId), threadSchema);
}
