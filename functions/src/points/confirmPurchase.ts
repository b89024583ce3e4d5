import type { PurchaseClaim } from '@meguri/domain/pointCalls';
import type { PurchaseStatus } from '@meguri/domain/points';
import { error as logError } from 'firebase-functions/logger';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { bookPurchase } from './bookPurchase';

export async function confirmPurchase(
  server: Server,
  uid: string,
  { packId, receipt }: PurchaseClaim,
): Promise<PurchaseStatus> {
  const verified = await server.receiptVerifier?.verifyReceipt(receipt).catch((error: unknown) => {
    logError('The store could not be asked about a receipt.', error);
    refuse('storeUnreachable');
  });
  if (verified?.packId !== packId) {
    refuse('receiptRefused');
  }
  return (await bookPurchase(server, uid, verified)) ?? refuse('receiptRefused');
}
