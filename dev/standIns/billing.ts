import { z } from 'zod';
import type { Billing, StorePurchase } from '../../frontend/src/shared/ports/Billing';
import type { Choose } from './choose';
import type { DevServer } from './devServer';

const POLL_MS = 1_000;

const packsSchema = z.array(z.object({ packId: z.string(), price: z.string() }));
const purchaseSchema = z.object({
  providerRef: z.string(),
  status: z.enum(['paid', 'pending', 'failed']),
  packId: z.string(),
  receipt: z.string(),
});

const pendingRefsOf = (purchases: StorePurchase[]) =>
  purchases.filter(({ status }) => status === 'pending').map(({ providerRef }) => providerRef);

/** Buys from the store behind the dev server. Its payment sheet asks how the payment should go. */
export function createStandInBilling({ send }: DevServer, choose: Choose): Billing {
  let pendingRefs: string[] = [];

  const fetchUnfinished = async () =>
    z.array(purchaseSchema).parse(await send('GET', 'store/unfinished'));

  async function hasAnySettled(): Promise<boolean> {
    const awaited = pendingRefs;
    const stillPending = awaited.length > 0 ? pendingRefsOf(await fetchUnfinished()) : [];
    return awaited.some(providerRef => !stillPending.includes(providerRef));
  }

  return {
    async listPacks(packIds) {
      const packs = packsSchema.parse(await send('GET', 'store/packs'));
      return packs.filter(pack => packIds.includes(pack.packId));
    },

    async buy(packId, accountToken) {
      const status = await choose({
        title: 'Store (stand-in)',
        note: `Buying ${packId} costs nothing here. Settle or refund it at /stand-ins/store/office.`,
        choices: { paid: 'Pay', pending: 'Pay later', failed: 'Decline' },
      });
      if (!status) {
        return { providerRef: null, status: 'cancelled' };
      }
      const purchase = purchaseSchema.parse(
        await send('POST', 'store/purchases', { packId, accountToken, status }),
      );
      pendingRefs = [...pendingRefs, ...pendingRefsOf([purchase])];
      return purchase;
    },

    async listUnfinished() {
      const purchases = await fetchUnfinished();
      pendingRefs = pendingRefsOf(purchases);
      return purchases;
    },

    onUpdate(listener) {
      const timer = setInterval(() => {
        hasAnySettled().then(hasSettled => {
          if (hasSettled) {
            listener();
          }
        }, console.debug);
      }, POLL_MS);
      return () => clearInterval(timer);
    },

    async finish(providerRef) {
      await send('DELETE', `store/unfinished/${providerRef}`);
    },
  };
}
