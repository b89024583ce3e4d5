import { paths } from '@meguri/domain/paths';
import type { StoreNotice } from '../ports/ReceiptVerifier';
import type { Server } from '../server';
import { bookPurchase } from './bookPurchase';

/** How a refund or a late payment arrives without the app. Rejects if it should be sent again. */
export async function takeStoreNotice(server: Server, notice: StoreNotice): Promise<void> {
  if (!server.receiptVerifier) {
    throw new Error('There is no receipt verifier.');
  }
  const verified = await server.receiptVerifier.verifyNotice(notice);
  if (!verified) {
    return;
  }
  const owners = server.db.collection(paths.accounts).where('id', '==', verified.accountToken);
  const [owner] = (await owners.select().limit(1).get()).docs;
  if (owner) {
    await bookPurchase(server, owner.id, verified);
  }
}
