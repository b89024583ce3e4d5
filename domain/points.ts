import { z } from 'zod';
import { instantSchema } from './fields';

// No record here names the other party, so deleting an account leaves everyone else's books whole.

/** `ledger/{id}`. A user's entries add up to their balance less their debt. */
export const ledgerEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  delta: z.number(),
  reason: z.enum(['purchase', 'unlock_spend', 'unlock_earn', 'refund']),
  /** The purchase or the work. */
  refId: z.string(),
  /** The work's title as it was. Null for a purchase or a refund. */
  title: z.string().nullable(),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** In the order that a purchase can pass through them. */
export const PURCHASE_STATUSES = ['pending', 'failed', 'paid', 'refunded'] as const;
export const purchaseStatusSchema = z.enum(PURCHASE_STATUSES);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

/** `purchases/{id}`, where the id is a hash of `providerRef`. */
export const purchaseSchema = z.object({
  id: z.string(),
  userId: z.string(),
  packId: z.string(),
  points: z.number(),
  /** The catalogue's list price. What the person paid, in their currency, is the store's record. */
  amountYen: z.number(),
  status: purchaseStatusSchema,
  providerRef: z.string(),
  createdAt: instantSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** `unlocks/{uid}_{workId}`, with the title and the price as they were. */
export const unlockSchema = z.object({
  userId: z.string(),
  workId: z.string(),
  title: z.string(),
  points: z.number(),
  createdAt: instantSchema,
});
export type Unlock = z.infer<typeof unlockSchema>;
