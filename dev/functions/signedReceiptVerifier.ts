import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { ReceiptVerifier } from '../../functions/src/ports/ReceiptVerifier';
import { storeFolder } from '../server/storeFolder';

const noticeSchema = z.object({ receipt: z.string() });

/** Accepts only what the stand-in store has signed, and answers from that store's orders. */
export function createSignedReceiptVerifier(dataDir: string): ReceiptVerifier {
  const store = storeFolder(dataDir);

  const verifyReceipt: ReceiptVerifier['verifyReceipt'] = receipt => {
    const [providerRef = ''] = receipt.split('.');
    const order = store.read(providerRef);
    if (!order || receipt !== store.receiptFor(providerRef)) {
      return Promise.resolve(null);
    }
    return order.isSilent
      ? Promise.reject(new Error('The stand-in store is not answering.'))
      : Promise.resolve(pick(order, ['providerRef', 'packId', 'accountToken', 'status']));
  };

  return {
    verifyReceipt,
    verifyNotice: ({ body }) => verifyReceipt(noticeSchema.safeParse(body).data?.receipt ?? ''),
  };
}
