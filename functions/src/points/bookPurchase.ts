import { paths } from '@meguri/domain/paths';
import { purchaseSchema, type PurchaseStatus } from '@meguri/domain/points';
import { FieldValue } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { notify } from '../notifications/notify';
import type { VerifiedPurchase } from '../ports/ReceiptVerifier';
import type { Server } from '../server';
import { parseDocument } from '../shared/documents';
import { advancePurchase } from './bookkeeping';
import { changeBooks, openBook, postEntry, writeIfUnchanged } from './books';
import { CATALOGUE } from './catalogue';

/** Brings a user's books up to the store's word. Null if it is not their purchase of a pack. */
export function bookPurchase(
  server: Server,
  uid: string,
  verified: VerifiedPurchase,
): Promise<PurchaseStatus | null> {
  const { providerRef } = verified;
  // A store's own ids may be long, and may hold a slash.
  const id = createHash('sha256').update(providerRef).digest('hex');

  return changeBooks(server, async transaction => {
    const [book, snapshot] = await Promise.all([
      openBook(server, transaction, uid),
      server.db.collection(paths.purchases).doc(id).get(),
    ]);
    const booked = parseDocument(snapshot, purchaseSchema);
    // A refund takes back what was given, whatever the catalogue says by then.
    const pack = booked ?? CATALOGUE.find(({ packId }) => packId === verified.packId);
    if (!pack || book?.account.id !== verified.accountToken) {
      return null;
    }
    const { points } = pack;
    const { status, delta } = advancePurchase(booked?.status, verified.status, points);
    if (status === booked?.status) {
      return status;
    }

    const createdAt = FieldValue.serverTimestamp();
    writeIfUnchanged(transaction, snapshot, {
      ...(!booked && { ...pack, id, userId: uid, providerRef, createdAt }),
      status,
    });
    if (delta !== 0) {
      const reason = delta > 0 ? 'purchase' : 'refund';
      postEntry(server, transaction, book, { delta, reason, refId: id, title: null });
    }
    if (status !== 'pending') {
      const event = { type: 'purchase', refId: id, outcome: status, points } as const;
      notify(server, transaction, { userIds: [uid], key: `${id}_${status}`, event });
    }
    return status;
  });
}
