import { paths } from '@meguri/domain/paths';
import { functionUrl } from '../../dev/addresses';
import { confirmPurchase } from '../../functions/src/points/confirmPurchase';
import { openShop } from '../../functions/src/points/openShop';
import { takeStoreNotice } from '../../functions/src/points/takeStoreNotice';
import { addUser, addWork, db, ports, server, stored, storedIn } from '../support/backend';
import { callAs } from '../support/callAs';
import {
  addPurchase,
  addUnlock,
  booksOf,
  checkOut,
  EMPTY_BOOKS,
  haveStore,
  shopServer,
} from '../support/points';

const CREDITED = { pointBalance: 500, debt: 0, ledger: [500] };

let user;
beforeEach(async () => {
  user = await addUser();
});

const confirm = purchase => callAs(user, 'confirmPurchase', purchase);
const purchases = () => storedIn(paths.purchases, 'userId', user.uid);
const notifications = () => storedIn(paths.notifications, 'userId', user.uid);
const outcomes = async () => (await notifications()).map(({ outcome }) => outcome).sort();

async function postNotice(body) {
  const response = await fetch(functionUrl(ports, 'storeNotice'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.status;
}

test('a user has one account token, however many ask for it at once', async () => {
  const shops = await Promise.all([1, 2, 3, 4].map(() => openShop(shopServer, user.uid)));
  const { accountToken, packs } = await callAs(user, 'openShop', {});

  expect(shops.map(shop => shop.accountToken)).toEqual(Array(4).fill(accountToken));
  expect(packs.map(pack => pack.points)).toEqual([100, 500, 1_000, 5_000]);
});

test('a paid receipt is credited once with the points of the catalogue, and announced once', async () => {
  const purchase = await checkOut(user);
  const report = () => confirmPurchase(shopServer, user.uid, purchase);

  expect(await Promise.all(Array.from({ length: 8 }, report))).toEqual(Array(8).fill('paid'));
  const announced = await notifications();
  expect(await confirm({ ...purchase, points: 9_999 })).toBe('paid');

  expect(await booksOf(user)).toEqual(CREDITED);
  expect(await purchases()).toMatchObject([{ status: 'paid', points: 500, amountYen: 750 }]);
  expect(announced).toMatchObject([{ type: 'purchase', outcome: 'paid', points: 500 }]);
  expect(await notifications()).toMatchObject([{ createdAt: announced[0].createdAt }]);
});

test.each([
  ['pay', 'paid', CREDITED],
  ['decline', 'failed', EMPTY_BOOKS],
])('a pending purchase waits for the store to %s', async (action, status, books) => {
  const purchase = await checkOut(user, 'points_500', 'pending');
  expect(await confirm({ ...purchase, status: 'paid' })).toBe('pending');
  expect(await booksOf(user)).toEqual(EMPTY_BOOKS);
  expect(await outcomes()).toEqual([]);

  await haveStore(action, purchase);

  expect(await confirm(purchase)).toBe(status);
  expect(await booksOf(user)).toEqual(books);
  expect(await outcomes()).toEqual([status]);
});

test("a forged receipt, another user's, another pack's or an unknown pack's is refused", async () => {
  const own = await checkOut(user, 'points_100');
  const claims = [
    { ...own, receipt: `${own.providerRef}.${'0'.repeat(64)}` },
    await checkOut(await addUser()),
    { ...own, packId: 'points_5000' },
    await checkOut(user, 'points_7'),
  ];

  for (const claim of claims) {
    await expect(confirm(claim)).rejects.toThrow('receiptRefused');
  }
  await expect(confirm({ ...own, receipt: '' })).rejects.toThrow('invalidInput');
  await expect(callAs(null, 'confirmPurchase', own)).rejects.toThrow('signedOut');
  expect(await booksOf(user)).toEqual(EMPTY_BOOKS);
  expect(await purchases()).toEqual([]);
});

test('a silent store means "try again" to the app and to a notice, never "failed"', async () => {
  const purchase = await checkOut(user);
  await haveStore('silence', purchase);

  await expect(confirm(purchase)).rejects.toThrow('storeUnreachable');
  expect(await postNotice({ receipt: purchase.receipt })).toBe(503);
  expect(await purchases()).toEqual([]);

  await haveStore('answer', purchase);
  expect(await postNotice({ receipt: purchase.receipt })).toBe(204);
  expect(await booksOf(user)).toEqual(CREDITED);
});

test('with no verifier nothing is offered, and everything is refused', async () => {
  const purchase = await checkOut(user);

  expect((await openShop(server, user.uid)).packs).toEqual([]);
  await expect(confirmPurchase(server, user.uid, purchase)).rejects.toThrow('receiptRefused');
  await expect(takeStoreNotice(server, { body: purchase })).rejects.toThrow('no receipt verifier');
  expect(await booksOf(user)).toEqual(EMPTY_BOOKS);
});

describe('a refund', () => {
  test('takes the points back once, and what was spent is repaid by the next credits', async () => {
    const creator = await addUser();
    const purchase = await addPurchase(user, 'points_500');
    await addUnlock(user, await addWork(creator, { pointPrice: 400 }));

    await Promise.all([haveStore('refund', purchase), haveStore('refund', purchase)]);

    expect(await booksOf(user)).toEqual({ pointBalance: 0, debt: 400, ledger: [500, -400, -500] });
    expect(await confirm(purchase)).toBe('refunded');
    expect(await outcomes()).toEqual(['paid', 'refunded']);

    await addUnlock(creator, await addWork(user, { pointPrice: 150 }));
    expect(await booksOf(user)).toMatchObject({ pointBalance: 0, debt: 250 });
    await addPurchase(user, 'points_500');
    expect(await booksOf(user)).toMatchObject({ pointBalance: 250, debt: 0 });
  });

  test('that arrives before the credit leaves nothing to credit', async () => {
    const purchase = await checkOut(user);
    const overtaken = await shopServer.receiptVerifier.verifyReceipt(purchase.receipt);
    const slowServer = { ...server, receiptVerifier: { verifyReceipt: async () => overtaken } };

    await haveStore('refund', purchase);

    expect(await confirmPurchase(slowServer, user.uid, purchase)).toBe('refunded');
    expect(await booksOf(user)).toEqual(EMPTY_BOOKS);
  });

  test('that the store does not confirm changes nothing', async () => {
    const { providerRef, receipt } = await addPurchase(user, 'points_500');

    expect(await postNotice({ providerRef, status: 'refunded' })).toBe(204);
    expect(await postNotice({ receipt, status: 'refunded' })).toBe(204);

    expect(await booksOf(user)).toEqual(CREDITED);
  });
});

test('nothing that arrives late brings a deleted account back', async () => {
  const [refunded, replayed] = [await checkOut(user), await checkOut(user)];

  // Deletion takes the profile first, and the account some time later.
  for (const path of [paths.user(user.uid), paths.account(user.uid)]) {
    await db.doc(path).delete();
    await haveStore('refund', refunded);
    await expect(confirm(replayed)).rejects.toThrow('receiptRefused');
    await expect(callAs(user, 'openShop', {})).rejects.toThrow('notAllowed');
  }

  expect(await stored(paths.account(user.uid))).toBeUndefined();
  expect(await booksOf(user)).toEqual(EMPTY_BOOKS);
  expect([...(await purchases()), ...(await notifications())]).toEqual([]);
});
