import type { Genre } from '@meguri/domain/genre';
import { paths } from '@meguri/domain/paths';
import { workSchema, workStateSchema, type Work } from '@meguri/domain/work';
import { collection, query, where, type Query } from 'firebase/firestore';
import { z } from 'zod';
import type { Session } from '../ports/Ports';
import { nullIfRefused } from '../transforms/nullIfRefused';
import type { Cursor, Page } from '../transforms/page';
import {
  nullOnceRefused,
  readAll,
  readDocument,
  readPage,
  watchDocument,
  type Watcher,
} from './firestore';

const draftSchema = workStateSchema.extend({ status: z.literal('draft') }).transform(() => null);

/** A draft is no work yet, and a deleted one is no work to its creator any more. */
function visibleWorkSchema(uid: string) {
  return z
    .union([workSchema, draftSchema])
    .transform(work => (work?.status === 'deleted' && work.creatorId === uid ? null : work));
}

/** Rules are not filters: a query over other people's works has to ask for this status itself. */
export function publishedWorks({ db }: Session): Query {
  return query(collection(db, paths.works), where('status', '==', 'published'));
}

/** Null for a work that is not there, or not there for this person. */
export function fetchWork(session: Session, workId: string): Promise<Work | null> {
  const schema = visibleWorkSchema(session.uid);
  return readDocument(session, paths.work(workId), schema).catch(nullIfRefused);
}

export function watchWork(session: Session, workId: string, watcher: Watcher<Work | null>) {
  const schema = visibleWorkSchema(session.uid);
  return watchDocument<Work | null>(session, paths.work(workId), schema, nullOnceRefused(watcher));
}

/** Those of up to 30 works that are published, in the order of their ids. */
export async function fetchPublishedWorks(session: Session, workIds: string[]): Promise<Work[]> {
  if (workIds.length === 0) {
    return [];
  }
  const works = await readAll(
    query(publishedWorks(session), where('id', 'in', workIds)),
    workSchema,
  );
  return workIds.flatMap(id => works.filter(work => work.id === id));
}

/** Newest first. Creators also see those of their own works that a moderator has hidden. */
export function fetchWorksBy(
  { db, uid }: Session,
  { creatorId, genre }: { creatorId: string; genre: Genre | null },
  cursor: Cursor | null,
): Promise<Page<Work>> {
  const works = query(
    collection(db, paths.works),
    where('creatorId', '==', creatorId),
    where('status', 'in', creatorId === uid ? ['published', 'hidden'] : ['published']),
    ...(genre ? [where('genre', '==', genre)] : []),
  );
  return readPage(works, workSchema, { by: 'publishedAt', direction: 'desc', cursor });
}
