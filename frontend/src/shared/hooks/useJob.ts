import { jobRequestSchema, threadSchema, type ThreadId } from '@meguri/domain/job';
import { paths } from '@meguri/domain/paths';
import { useLiveDocument } from './useLiveDocument';

export const jobKeys = {
  list: (...name: unknown[]) => ['jobs', ...name] as const,
  threads: (...name: unknown[]) => ['threads', ...name] as const,
  /** Holds when the thread was last read, in milliseconds. */
  readAt: ({ jobRequestId, creatorId }: ThreadId) =>
    ['threadReadAt', jobRequestId, creatorId] as const,
};

/** Live. The data is null for a request that is gone, or hidden from this person. */
export function useJob(jobId: string) {
  return useLiveDocument(paths.jobRequest(jobId), jobRequestSchema);
}

/** Live. The data is null before the first message, once it is gone, and for anyone but its members. */
export function useThread({ jobRequestId, creatorId }: ThreadId) {
  return useLiveDocument(paths.thread(jobRequestId, creatorId), threadSchema);
}
