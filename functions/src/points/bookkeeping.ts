import type { Account } from '@meguri/domain/account';
import { PURCHASE_STATUSES, type PurchaseStatus } from '@meguri/domain/points';

type Standing = Pick<Account, 'pointBalance' | 'debt'>;

/** A credit repays debt first, and what a debit cannot take from the balance becomes debt. */
export function standingAfter({ pointBalance, debt }: Standing, delta: number): Standing {
  const net = pointBalance - debt + delta;
  return { pointBalance: Math.max(net, 0), debt: Math.max(-net, 0) };
}

/**
 * What a store's report does to a purchase and to its buyer's points. Reports repeat and overtake
 * one another, so a purchase only moves forward: one refunded before its credit is never credited.
 */
export function advancePurchase(
  booked: PurchaseStatus | undefined,
  reported: PurchaseStatus,
  points: number,
): { status: PurchaseStatus; delta: number } {
  const isStale = booked && PURCHASE_STATUSES.indexOf(reported) < PURCHASE_STATUSES.indexOf(booked);
  const status = isStale ? booked : reported;
  const pointsHeld = (when: PurchaseStatus | undefined) => (when === 'paid' ? points : 0);
  return { status, delta: pointsHeld(status) - pointsHeld(booked) };
}
