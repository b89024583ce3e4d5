import { orderBy } from 'es-toolkit';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';
import { functionUrl } from '../addresses';
import type { StandInContext } from './standInContext';
import { storeFolder, type Order } from './storeFolder';

const actionSchema = z.enum(['pay', 'decline', 'refund', 'silence', 'answer']);
type Action = z.infer<typeof actionSchema>;

const CHANGES: Record<Action, Partial<Order>> = {
  pay: { status: 'paid' },
  decline: { status: 'failed' },
  refund: { status: 'refunded' },
  silence: { isSilent: true },
  answer: { isSilent: false },
};

const ACTIONS_BY_STATUS: Record<Order['status'], Action[]> = {
  pending: ['pay', 'decline'],
  paid: ['refund'],
  failed: [],
  refunded: [],
};

/** A page on which a developer does what a store does in its own time, with the app open or shut. */
export function storeOfficeRoutes({ dataDir, ports }: StandInContext) {
  const store = storeFolder(dataDir);

  return new Hono()
    .get('/', c => c.html(officePage(orderBy(store.list(), ['placedAt'], ['desc']))))
    .post('/:providerRef/:action', async c => {
      const order = store.read(c.req.param('providerRef'));
      const action = actionSchema.safeParse(c.req.param('action')).data;
      if (!order || !action) {
        return c.notFound();
      }
      store.write({ ...order, ...CHANGES[action] });

      // Everything else is left for the app to find, which is the harder way for it to arrive.
      if (action === 'refund') {
        const answer = await fetch(functionUrl(ports, 'storeNotice'), {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ receipt: store.receiptFor(order.providerRef) }),
        });
        if (!answer.ok) {
          return c.text(`The server answered ${answer.status}. Reload to send it again.`, 502);
        }
      }
      return c.redirect('/stand-ins/store/office', 303);
    });
}

function officePage(orders: Order[]) {
  return html`<!doctype html>
    <title>Stand-in store</title>
    <h1>Orders in the stand-in store</h1>
    <form method="post">
      <table cellpadding="6">
        ${orders.map(orderRow)}
      </table>
    </form>`;
}

function orderRow({ providerRef, placedAt, packId, status, isSilent, isFinished }: Order) {
  const buttons = [...ACTIONS_BY_STATUS[status], isSilent ? 'answer' : 'silence'].map(
    action => html`<button formaction="office/${providerRef}/${action}">${action}</button>`,
  );
  return html`<tr>
    <td>${placedAt}</td>
    <td>${packId}</td>
    <td>${status}</td>
    <td>${isFinished ? 'finished' : 'unfinished'}</td>
    <td>${buttons}</td>
  </tr>`;
}
