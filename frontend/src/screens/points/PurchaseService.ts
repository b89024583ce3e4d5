import { confirmPurchaseCall, openShopCall } from '@meguri/domain/pointCalls';
import type { PurchaseStatus } from '@meguri/domain/points';
import type { StorePack, StorePurchase } from '../../shared/ports/Billing';
import type { Session } from '../../shared/ports/Ports';
import { supplied } from '../../shared/ports/supplied';
import { withinDeadline } from '../../shared/services/connection';
import { call } from '../../shared/services/functions';
import { logFailure } from '../../shared/services/notices';
import { reasonOf } from '../../shared/transforms/failure';

/** A pack that this person can buy: the server's points at the store's price. */
export interface Offer extends StorePack {
  points: number;
  accountToken: string;
}

/** An unconfirmed purchase may have been paid for, but the server could not check it yet. */
export type Outcome = PurchaseStatus | 'cancelled' | 'refused' | 'unconfirmed';

const billingOf = ({ billing }: Session) => supplied(billing);

export async function fetchOffers(session: Session): Promise<Offer[]> {
  const { packs, accountToken } = await call(session, openShopCall, {});
  const packIds = packs.map(pack => pack.packId);
  const onSale = packIds.length ? await withinDeadline(billingOf(session).listPacks(packIds)) : [];
  return packs.flatMap(({ packId, points }) =>
    onSale.filter(pack => pack.packId === packId).map(pack => ({ ...pack, points, accountToken })),
  );
}

export async function buyPack(session: Session, offer: Offer): Promise<Outcome> {
  // No deadline: the person may take their time in the store's sheet.
  const purchase = await billingOf(session).buy(offer.packId, offer.accountToken);
  return purchase.providerRef === null ? purchase.status : settle(session, purchase);
}

export async function settleUnfinished(session: Session): Promise<Outcome[]> {
  const purchases = await withinDeadline(billingOf(session).listUnfinished());
  return Promise.all(purchases.map(purchase => settle(session, purchase)));
}

/** Finishes a purchase only once the server has closed it. Until then the store brings it back. */
async function settle(session: Session, purchase: StorePurchase): Promise<Outcome> {
  const { providerRef, packId, receipt } = purchase;
  try {
    const status = await call(session, confirmPurchaseCall, { packId, receipt });
    if (status !== 'pending') {
      billingOf(session).finish(providerRef).catch(logFailure);
    }
    return status;
  } catch (error) {
    logFailure(error);
    // A refused purchase may be that of someone else who signs in on this device.
    return reasonOf(error) === 'receiptRefused' ? 'refused' : 'unconfirmed';
  }
}
