import { Hono } from 'hono';
import { z } from 'zod';
import type { PushPermission } from '../../frontend/src/shared/ports/Push';
import { pushFolder } from './pushFolder';
import type { StandInContext } from './standInContext';

const ANYONE = '*';

/** The push service behind the stand-in, and the hand of the person who holds the phone. */
export function pushRoutes({ dataDir, uidOf }: StandInContext) {
  const { permissions, deliveries, issueToken, deleteToken } = pushFolder(dataDir);
  const tappedByToken = new Map<string, string>();
  const answerByUid = new Map<string, PushPermission>();

  const forDevices = new Hono()
    .post('/permission', async c => {
      const uid = await uidOf(c.req);
      const answer = answerByUid.get(uid) ?? answerByUid.get(ANYONE) ?? 'granted';
      permissions.add([{ uid, answer }]);
      return c.json(answer);
    })
    .post('/tokens', c => c.json(issueToken()))
    .delete('/tokens/:token', c => {
      deleteToken(c.req.param('token'));
      return c.json(null);
    })
    .delete('/tokens/:token/tap', c => {
      const payload = tappedByToken.get(c.req.param('token')) ?? null;
      tappedByToken.delete(c.req.param('token'));
      return c.json(payload);
    });

  const forDevelopers = new Hono()
    .get('/', c => c.json({ permissions: permissions.read(), deliveries: deliveries.read() }))
    .post('/answer/:answer', c => {
      const answer = z.enum(['granted', 'denied']).safeParse(c.req.param('answer')).data;
      if (!answer) {
        return c.text('The answer is granted or denied.', 400);
      }
      answerByUid.set(c.req.query('uid') ?? ANYONE, answer);
      return c.body(null, 204);
    })
    .post('/tap', c => {
      const token = c.req.query('token');
      const latest = deliveries
        .read()
        .filter(message => !token || message.token === token)
        .pop();
      if (!latest) {
        return c.text('No such push has been delivered.', 404);
      }
      tappedByToken.set(latest.token, latest.payload);
      return c.json(latest);
    });

  return new Hono().route('/', forDevices).route('/', forDevelopers);
}
