import { randomUUID } from 'node:crypto';
import { CATALOGUE } from '../../functions/src/points/catalogue';

/*
 * What the app and the server rely on in a store's adapters. `openStore` gives, for each test:
 *
 *   billing, verifier         the adapters
 *   answerSheet(answer)       how the next payment sheet ends: paid, pending, failed or cancelled
 *   pay, decline, refund      have the store do that to a purchase
 *   silence(purchase)         keeps the verifier from reaching the store
 *   noticeOf(purchase)        the latest notice that the store posts about it
 */

const PACK_IDS = CATALOGUE.map(pack => pack.packId);
const [PACK_ID] = PACK_IDS;

async function buy(store, answer, accountToken = randomUUID()) {
  await store.answerSheet(answer);
  return store.billing.buy(PACK_ID, accountToken);
}

export function describeBilling(name, openStore) {
  describe(`Billing: ${name}`, () => {
    let store, billing;
    beforeEach(async () => {
      store = await openStore();
      billing = store.billing;
    });

    test('prices the packs that are asked for, and leaves out unknown ones', async () => {
      const all = await billing.listPacks(PACK_IDS);

      expect(all.map(pack => pack.packId).sort()).toEqual([...PACK_IDS].sort());
      expect(await billing.listPacks([PACK_ID, 'no_such_pack'])).toEqual([
        { packId: PACK_ID, price: expect.stringMatching(/\d/) },
      ]);
    });

    test('keeps a paid purchase until it is finished, which may be done twice', async () => {
      const purchase = await buy(store, 'paid');
      const { providerRef } = purchase;
      const paid = { providerRef, status: 'paid', packId: PACK_ID, receipt: expect.any(String) };
      expect(purchase).toEqual(paid);
      expect(await billing.listUnfinished()).toEqual([paid]);

      await billing.finish(providerRef);
      await billing.finish(providerRef);

      expect(await billing.listUnfinished()).toEqual([]);
    });

    test('sells a finished pack again, as another purchase', async () => {
      const first = await buy(store, 'paid');
      await billing.finish(first.providerRef);

      const second = await buy(store, 'paid');

      expect(second.status).toBe('paid');
      expect(second.providerRef).not.toBe(first.providerRef);
    });

    test('answers a cancelled or declined sheet without rejecting', async () => {
      expect(await buy(store, 'cancelled')).toEqual({ providerRef: null, status: 'cancelled' });
      expect(await billing.listUnfinished()).toEqual([]);
      expect((await buy(store, 'failed')).status).toBe('failed');
    });

    test('calls back when a pending purchase is paid, and then lists it as paid', async () => {
      const purchase = await buy(store, 'pending');
      expect(purchase.status).toBe('pending');
      let stop;
      const update = new Promise(resolve => {
        stop = billing.onUpdate(resolve);
      });

      await Promise.all([update, store.pay(purchase)]).finally(stop);

      expect(await billing.listUnfinished()).toMatchObject([{ packId: PACK_ID, status: 'paid' }]);
    });
  });
}

export function describeReceiptVerifier(name, openStore) {
  describe(`ReceiptVerifier: ${name}`, () => {
    let store, verifier;
    beforeEach(async () => {
      store = await openStore();
      verifier = store.verifier;
    });

    test('names the purchase, its pack and its account, also once it is finished', async () => {
      const accountToken = randomUUID();
      const { providerRef, receipt } = await buy(store, 'paid', accountToken);
      const verified = { providerRef, packId: PACK_ID, accountToken, status: 'paid' };

      expect(await verifier.verifyReceipt(receipt)).toEqual(verified);
      await store.billing.finish(providerRef);
      expect(await verifier.verifyReceipt(receipt)).toEqual(verified);
    });

    test('follows a pending purchase to its failure', async () => {
      const purchase = await buy(store, 'pending');
      if (purchase.providerRef === null) {
        // Some stores give no receipt before the payment.
        expect(await store.billing.listUnfinished()).toEqual([]);
        return;
      }
      expect((await verifier.verifyReceipt(purchase.receipt)).status).toBe('pending');
      await store.decline(purchase);
      expect((await verifier.verifyReceipt(purchase.receipt)).status).toBe('failed');
    });

    test('learns of a refund from the notice, and from the old receipt too', async () => {
      const accountToken = randomUUID();
      const purchase = await buy(store, 'paid', accountToken);
      const refunded = { providerRef: purchase.providerRef, accountToken, status: 'refunded' };

      await store.refund(purchase);

      expect(await verifier.verifyNotice(await store.noticeOf(purchase))).toMatchObject(refunded);
      expect(await verifier.verifyReceipt(purchase.receipt)).toMatchObject(refunded);
    });

    test('vouches for no altered or made-up receipt or notice', async () => {
      const { providerRef, receipt } = await buy(store, 'paid');

      for (const forged of [
        'paid',
        '{}',
        receipt.slice(0, -8),
        `${receipt.slice(0, -8)}AAAAAAAA`,
      ]) {
        expect(await verifier.verifyReceipt(forged)).toBeNull();
      }
      for (const body of [undefined, 'refunded', { providerRef, status: 'refunded' }]) {
        expect(await verifier.verifyNotice({ body, authorization: undefined })).toBeNull();
      }
    });

    test('rejects, and passes no judgement, when the store cannot be asked', async () => {
      const purchase = await buy(store, 'paid');

      await store.silence(purchase);

      await expect(verifier.verifyReceipt(purchase.receipt)).rejects.toThrow();
    });
  });
}
