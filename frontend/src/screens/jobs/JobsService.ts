import { instantSchema } from '@meguri/domain/fields';
import type { Genre } from '@meguri/domain/genre';
import { jobRequestSchema, threadSchema, type Thread, type ThreadId } from '@meguri/domain/job';
import { paths } from '@meguri/domain/paths';
import { collection, collectionGroup, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { z } from 'zod';
import type { Session } from '../../shared/ports/Ports';
import {
  commit,
  readDocument,
  readPage,
  watchAll,
  type Watcher,
} from '../../shared/services/firestore';
import { today } from '../../shared/transforms/calendarDay';
import type { Cursor } from '../../shared/transforms/page';

/** The nearest deadline first. */
export function fetchOpenJobs({ db }: Session, genre: Genre | null, cursor: Cursor | null) {
  const open = query(
    collection(db, paths.jobRequests),
    where('status', '==', 'open'),
    ...(genre ? [where('genre', '==', genre)] : []),
    where('deadline', '>=', today()),
  );
  return readPage(open, jobRequestSchema, { by: 'deadline', direction: 'asc', cursor });
}

export function fetchOwnJobs({ db, uid }: Session, cursor: Cursor | null) {
  const own = query(collection(db, paths.jobRequests), where('ownerId', '==', uid));
  return readPage(own, jobRequestSchema, { by: 'createdAt', direction: 'desc', cursor });
}

export function closeJob(session: Session, jobId: string): Promise<void> {
  const job = doc(session.db, paths.jobRequest(jobId));
  return commit(session, transaction => transaction.update(job, { status: 'closed' }));
}

/** The threads under one's own request, or with null those that one has opened under any. */
function threadsUnder({ db, uid }: Session, jobId: string | null) {
  return jobId
    ? query(collection(db, paths.threads(jobId)), where('ownerId', '==', uid))
    : query(collectionGroup(db, 'threads'), where('creatorId', '==', uid));
}

export function fetchThreads(session: Session, jobId: string | null, cursor: Cursor | null) {
  const paging = { by: 'updatedAt', direction: 'desc', cursor, isGroup: !jobId } as const;
  return readPage(threadsUnder(session, jobId), threadSchema, paging);
}

/** Any new message brings its thread to the top, so that one is all there is to watch. */
export function watchTopThread(session: Session, jobId: string | null, watcher: Watcher<Thread[]>) {
  const top = query(threadsUnder(session, jobId), orderBy('updatedAt', 'desc'), limit(1));
  return watchAll(top, threadSchema, watcher);
}

/** Zero for a thread that was never opened. */
export async function fetchReadAt(session: Session, thread: ThreadId): Promise<number> {
  const path = paths.threadReadMark(session.uid, thread.jobRequestId, thread.creatorId);
  return (await readDocument(session, path, z.object({ readAt: instantSchema })))?.readAt ?? 0;
}
