import { likeSchema } from '@meguri/domain/like';
import { paths } from '@meguri/domain/paths';
import type { Work } from '@meguri/domain/work';
import { collection, doc, query, serverTimestamp, where, type Query } from 'firebase/firestore';
import type { Session } from '../ports/Ports';
import type { Cursor, Page } from '../transforms/page';
import { batched } from './batched';
import { commit, readAll, readPage } from './firestore';
import { fetchPublishedWorks } from './workService';

function ownLikes({ db, uid }: Session): Query {
  return query(collection(db, paths.likes), where('userId', '==', uid));
}

export const fetchIsLiked = batched(async (session, workIds) => {
  const likes = await readAll(query(ownLikes(session), where('workId', 'in', workIds)), likeSchema);
  return workIds.map(workId => likes.some(like => like.workId === workId));
});

export function saveLike(session: Session, workId: string, isLiked: boolean): Promise<void> {
  const like = doc(session.db, paths.like(session.uid, workId));
  return commit(session, transaction =>
    isLiked
      ? transaction.set(like, { userId: session.uid, workId, createdAt: serverTimestamp() })
      : transaction.delete(like),
  );
}

/** Newest like first. A page is short of the works that are hidden now. */
export async function fetchLikedWorks(
  session: Session,
  cursor: Cursor | null,
): Promise<Page<Work>> {
  const paging = { by: 'createdAt', direction: 'desc', cursor } as const;
  const { items, next } = await readPage(ownLikes(session), likeSchema, paging);
  const workIds = items.map(like => like.workId);
  return { items: await fetchPublishedWorks(session, workIds), next };
}
