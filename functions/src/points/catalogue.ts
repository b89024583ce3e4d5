import type { Purchase } from '@meguri/domain/points';

export type Pack = Pick<Purchase, 'packId' | 'points' | 'amountYen'>;

/** Each `packId` is a consumable product in both stores. Withdraw a pack there, never here. */
export const CATALOGUE: Pack[] = [
  { packId: 'points_100', points: 100, amountYen: 160 },
  { packId: 'points_500', points: 500, amountYen: 750 },
  { packId: 'points_1000', points: 1_000, amountYen: 1_450 },
  { packId: 'points_5000', points: 5_000, amountYen: 7_000 },
];
