import { paths } from '@meguri/domain/paths';
import { collection, doc, query, serverTimestamp, where, type Query } from 'firebase/firestore';
import { z } from 'zod';
import type { Session } from '../ports/Ports';
import type { Cursor, Page } from '../transforms/page';
import { batched } from './batched';
import { commit, readAll, readCount, readPage } from './firestore';

/** The people who follow a user, or those whom the user follows. */
export interface Circle {
  uid: string;
  side: 'followers' | 'following';
}

const followSchema = z.object({ followerId: z.string(), followeeId: z.string() });

function followsOf({ db }: Session, { uid, side }: Circle): Query {
  const field = side === 'followers' ? 'followeeId' : 'followerId';
  return query(collection(db, paths.follows), where(field, '==', uid));
}

export const fetchIsFollowing = batched(async (session, uids) => {
  const own = followsOf(session, { uid: session.uid, side: 'following' });
  const follows = await readAll(query(own, where('followeeId', 'in', uids)), followSchema);
  return uids.map(uid => follows.some(follow => follow.followeeId === uid));
});

export function countCircle(session: Session, circle: Circle): Promise<number> {
  return readCount(followsOf(session, circle));
}

/** Their uids, latest follow first. */
export function fetchCircle(
  session: Session,
  circle: Circle,
  cursor: Cursor | null,
): Promise<Page<string>> {
  const memberSchema = followSchema.transform(follow =>
    circle.side === 'followers' ? follow.followerId : follow.followeeId,
  );
  const paging = { by: 'createdAt', direction: 'desc', cursor } as const;
  return readPage(followsOf(session, circle), memberSchema, paging);
}

export function saveFollow(session: Session, followeeId: string, isOn: boolean): Promise<void> {
  const followerId = session.uid;
  const follow = doc(session.db, paths.follow(followerId, followeeId));
  return commit(session, transaction =>
    isOn
      ? transaction.set(follow, { followerId, followeeId, createdAt: serverTimestamp() })
      : transaction.delete(follow),
  );
}
