import { paths } from '@meguri/domain/paths';
import { FieldValue } from 'firebase-admin/firestore';
import type { Server } from '../server';

/**
 * Triggers come at least once and in any order, so the event is not trusted: the like as it is now
 * is compared with a marker that says whether it has been counted.
 */
export async function countLike({ db }: Server, uid: string, workId: string): Promise<void> {
  const work = db.doc(paths.work(workId));
  const marker = db.doc(paths.countedLike(workId, uid));
  // Read outside the transaction, so that likes of one work do not queue for its lock.
  const workExists = (await work.get()).exists;

  await db.runTransaction(async transaction => {
    const [like, counted] = await transaction.getAll(db.doc(paths.like(uid, workId)), marker);
    if (!workExists || like?.exists === counted?.exists) {
      return;
    }
    transaction.update(work, { likeCount: FieldValue.increment(like?.exists ? 1 : -1) });
    if (like?.exists) {
      transaction.create(marker, {});
    } else {
      transaction.delete(marker);
    }
  });
}
