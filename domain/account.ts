import { z } from 'zod';

/** `accounts/{uid}`: what only the server may say about a user. */
export const accountSchema = z.object({
  /** A UUID that binds store receipts to the user. Null until the document is first needed. */
  id: z.string().nullable().default(null),
  role: z.enum(['user', 'moderator']).default('user'),
  pointBalance: z.number().default(0),
  /** Refunded points that were already spent. */
  debt: z.number().default(0),
  suspended: z.boolean().default(false),
});
export type Account = z.infer<typeof accountSchema>;

/** A user who has no account document yet. */
export const PLAIN_ACCOUNT: Account = accountSchema.parse({});

/** How many more points it takes to pay a price. New points repay the debt first. */
export function shortfallOf({ pointBalance, debt }: Account, price: number): number {
  return pointBalance >= price ? 0 : price - pointBalance + debt;
}
