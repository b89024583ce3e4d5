import { paths } from '@meguri/domain/paths';
import { doc, serverTimestamp } from 'firebase/firestore';
import type { Session } from '../ports/Ports';
import { commit } from './firestore';

/** Ends the own follow at once. The other person's is the server's to end. */
export function saveBlock(session: Session, blockedId: string, isBlocked: boolean): Promise<void> {
  const { db, uid } = session;
  const block = doc(db, paths.block(uid, blockedId));
  return commit(session, transaction =>
    isBlocked
      ? transaction
          .set(block, { blockedId, createdAt: serverTimestamp() })
          .delete(doc(db, paths.follow(uid, blockedId)))
      : transaction.delete(block),
  );
}
