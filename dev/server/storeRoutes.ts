import { Hono } from 'hono';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { CATALOGUE } from '../../functions/src/points/catalogue';
import type { StandInContext } from './standInContext';
import { storeFolder, type Order } from './storeFolder';
import { storeOfficeRoutes } from './storeOfficeRoutes';

const checkoutSchema = z.object({
  packId: z.string(),
  accountToken: z.uuid(),
  status: z.enum(['paid', 'pending', 'failed']),
});

const YEN = new Intl.NumberFormat('en', { style: 'currency', currency: 'JPY' });

/** The app store behind the stand-in billing. */
export function storeRoutes(context: StandInContext) {
  const { dataDir, uidOf } = context;
  const store = storeFolder(dataDir);
  store.prepare();

  const toPurchase = ({ providerRef, packId, status }: Order) => ({
    providerRef,
    packId,
    status,
    receipt: store.receiptFor(providerRef),
  });

  return new Hono()
    .route('/office', storeOfficeRoutes(context))
    .get('/packs', c =>
      c.json(CATALOGUE.map(({ packId, amountYen }) => ({ packId, price: YEN.format(amountYen) }))),
    )
    .post('/purchases', async c => {
      const order = {
        uid: await uidOf(c.req),
        ...checkoutSchema.parse(await c.req.json()),
        providerRef: randomUUID(),
        isFinished: false,
        isSilent: false,
        placedAt: new Date().toISOString(),
      };
      store.write(order);
      return c.json(toPurchase(order));
    })
    .get('/unfinished', async c => {
      const uid = await uidOf(c.req);
      const own = store.list().filter(order => order.uid === uid);
      return c.json(
        own.filter(order => !order.isFinished && order.status !== 'refunded').map(toPurchase),
      );
    })
    .delete('/unfinished/:providerRef', async c => {
      const uid = await uidOf(c.req);
      const order = store.read(c.req.param('providerRef'));
      if (order?.uid !== uid) {
        return c.notFound();
      }
      store.write({ ...order, isFinished: true });
      return c.body(null, 204);
    });
}
