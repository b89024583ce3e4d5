import { paths } from '@meguri/domain/paths';
import { doc, serverTimestamp } from 'firebase/firestore';
import type { Session } from '../ports/Ports';
import { commit, documentExists } from './firestore';

export function fetchIsFollowing(session: Session, followeeId: string): Promise<boolean> {
  return documentExists(session, paths.follow(session.uid, followeeId));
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
