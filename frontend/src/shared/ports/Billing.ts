export interface StorePack {
  packId: string;
  /** As the store writes it, in the person's currency: "¥160", "$0.99". */
  price: string;
}

/** A purchase that the store has a record of. Only the server's verifier is trusted on its status. */
export interface StorePurchase {
  providerRef: string;
  status: 'paid' | 'pending' | 'failed';
  packId: string;
  /** Whatever the server's `ReceiptVerifier` needs. */
  receipt: string;
}

/** The sheet closed and left no record: cancelled, declined at once, or awaiting a parent's consent. */
export interface UnrecordedPurchase {
  providerRef: null;
  status: 'cancelled' | 'pending' | 'failed';
}

/** The app store's billing, for consumable products. `docs/points.md` says how to write one. */
export interface Billing {
  /** Leaves out the packs that the store does not sell. */
  listPacks: (packIds: string[]) => Promise<StorePack[]>;
  /** Opens the payment sheet. The store keeps `accountToken`, a UUID, with the purchase. */
  buy: (packId: string, accountToken: string) => Promise<StorePurchase | UnrecordedPurchase>;
  /** Every purchase that has not been finished, also those of earlier launches. */
  listUnfinished: () => Promise<StorePurchase[]>;
  /** Calls back when a purchase changes outside `buy`. Returns the way to stop. */
  onUpdate: (listener: () => void) => () => void;
  /** Tells the store that the server has booked the purchase. Finishing twice succeeds. */
  finish: (providerRef: string) => Promise<void>;
}
