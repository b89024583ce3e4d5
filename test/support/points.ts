import { PLAIN_ACCOUNT } from '@meguri/domain/account';
import { paths } from '@meguri/domain/paths';
import { memoize } from 'es-toolkit';
import { devServerUrl } from '../../dev/addresses';
import { createSignedReceiptVerifier } from '../../dev/functions/signedReceiptVerifier';
import { storeFolder } from '../../dev/server/storeFolder';
import { createStandInBilling } from '../../dev/standIns/billing';
import { createDevServer } from '../../dev/standIns/devServer';
import { confirmPurchase } from '../../functions/src/points/confirmPurchase';
import { openShop } from '../../functions/src/points/openShop';
import { unlockWork } from '../../functions/src/points/unlockWork';
import { TEST_DATA_DIR } from '../stack/testStackFiles';
import { ports, server, stored, storedIn } from './backend';
import { idTokenFor } from './callAs';

/** For running the server's own code in this process, with the stand-in store behind it. */
export const shopServer = {
  ...server,
  receiptVerifier: createSignedReceiptVerifier(TEST_DATA_DIR),
};

const tokenOf = memoize(idTokenFor);

export function billingFor(user, choose) {
  return createStandInBilling(
    createDevServer(ports, () => tokenOf(user)),
    choose,
  );
}

/** Goes through the store's sheet, and tells the server nothing yet. */
export async function checkOut(user, packId = 'points_500', status = 'paid') {
  const { accountToken } = await openShop(shopServer, user.uid);
  return billingFor(user, async () => status).buy(packId, accountToken);
}

export async function addPurchase(user, packId) {
  const purchase = await checkOut(user, packId);
  await confirmPurchase(shopServer, user.uid, purchase);
  return purchase;
}

export function addUnlock(user, work) {
  return unlockWork(server, user.uid, { workId: work.id, expectedPrice: work.pointPrice });
}

/** `pay`, `decline`, `refund`, `silence` or `answer`, as on the stand-in store's office page. */
export async function haveStore(action, { providerRef }) {
  const url = `${devServerUrl(ports)}/stand-ins/store/office/${providerRef}/${action}`;
  const { status } = await fetch(url, { method: 'POST', redirect: 'manual' });
  if (status !== 303) {
    throw new Error(`The store answered ${status} to "${action}".`);
  }
}

export function ordersOf({ uid }) {
  return storeFolder(TEST_DATA_DIR)
    .list()
    .filter(order => order.uid === uid);
}

/** Balance, debt, and the ledger's amounts from the oldest on. */
export async function booksOf({ uid }) {
  const { pointBalance, debt } = { ...PLAIN_ACCOUNT, ...(await stored(paths.account(uid))) };
  const entries = await storedIn(paths.ledger, 'userId', uid);
  entries.sort((a, b) => a.createdAt.toMillis() - b.createdAt.toMillis());
  return { pointBalance, debt, ledger: entries.map(entry => entry.delta) };
}

export const EMPTY_BOOKS = { pointBalance: 0, debt: 0, ledger: [] };
