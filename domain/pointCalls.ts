import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema } from './fields';
import { purchaseStatusSchema } from './points';

const MAX_PACK_ID_LENGTH = 100;
const MAX_RECEIPT_LENGTH = 100_000;

/** The packs on sale, and the token that a purchase must carry to count as the caller's. */
export const openShopCall = defineCallable({
  name: 'openShop',
  input: z.object({}),
  output: z.object({
    accountToken: z.uuid(),
    packs: z.array(z.object({ packId: z.string(), points: z.number() })),
  }),
});

/** Has a store's receipt verified and booked. Answers with the purchase's status in the books. */
export const confirmPurchaseCall = defineCallable({
  name: 'confirmPurchase',
  input: z.object({
    packId: z.string().min(1).max(MAX_PACK_ID_LENGTH),
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  }),
  output: purchaseStatusSchema,
});
export type PurchaseClaim = z.infer<typeof confirmPurchaseCall.input>;

/** `expectedPrice` is the price that the person agreed to. Any other is not charged. */
export const unlockWorkCall = defineCallable({
  name: 'unlockWork',
  input: z.object({ workId: idSchema, expectedPrice: z.int().min(0) }),
  output: z.null(),
});
export type UnlockRequest = z.infer<typeof unlockWorkCall.input>;
