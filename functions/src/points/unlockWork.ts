import { paths } from '@meguri/domain/paths';
import type { UnlockRequest } from '@meguri/domain/pointCalls';
import { workSchema, type Work } from '@meguri/domain/work';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { changeBooks, openBook, postEntry } from './books';

/** Debits the buyer, credits the creator and records the unlock, all or nothing. */
export async function unlockWork(server: Server, uid: string, request: UnlockRequest) {
  const { workId, expectedPrice } = request;
  const unlock = server.db.doc(paths.unlock(uid, workId));

  await changeBooks(server, async transaction => {
    // The work is locked, not compared afterwards: a like then waits instead of undoing the attempt.
    const [buyer, snapshot] = await Promise.all([
      openBook(server, transaction, uid),
      transaction.get(server.db.doc(paths.work(workId))),
    ]);
    // Read after the balance, or a repeat could find its own payment gone and call the rest too low.
    if ((await unlock.get()).exists) {
      return;
    }
    if (!buyer) {
      refuse('notAllowed');
    }
    const { creatorId, title, pointPrice: points } = workForSale(snapshot, uid);
    const creator = (await openBook(server, transaction, creatorId)) ?? refuse('notForSale');
    if (points !== expectedPrice) {
      refuse('priceChanged');
    }
    if (buyer.account.pointBalance < points) {
      refuse('balanceTooLow');
    }

    const about = { refId: workId, title };
    postEntry(server, transaction, buyer, { ...about, reason: 'unlock_spend', delta: -points });
    postEntry(server, transaction, creator, { ...about, reason: 'unlock_earn', delta: points });
    const createdAt = FieldValue.serverTimestamp();
    transaction.create(unlock, { userId: uid, workId, title, points, createdAt });
  });
  return null;
}

function workForSale(snapshot: DocumentSnapshot, buyerId: string): Work {
  const work = snapshot.get('status') === 'published' ? workSchema.parse(snapshot.data()) : null;
  return work && work.pointPrice > 0 && work.creatorId !== buyerId ? work : refuse('notForSale');
}
