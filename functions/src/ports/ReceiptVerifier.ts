import type { PurchaseStatus } from '@meguri/domain/points';

/** A purchase as the store knows it now, which may be later than when its receipt was made. */
export interface VerifiedPurchase {
  /** The store's id of the purchase. It is the same in every state, and unique across stores. */
  providerRef: string;
  packId: string;
  /** The token that the app gave to `Billing.buy`. */
  accountToken: string;
  status: PurchaseStatus;
}

/** What a store posts to the `storeNotice` function. Anyone can post one. */
export interface StoreNotice {
  body: unknown;
  authorization: string | undefined;
}

/**
 * Asks the app store. Null means that the store does not vouch for the input. When the store cannot
 * be asked, a method must reject instead, so that the question is put again.
 */
export interface ReceiptVerifier {
  verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null>;
  /** Also null for a genuine notice that concerns no purchase. */
  verifyNotice: (notice: StoreNotice) => Promise<VerifiedPurchase | null>;
}
