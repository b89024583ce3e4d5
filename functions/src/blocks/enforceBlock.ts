import { paths } from '@meguri/domain/paths';
import type { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { deleteMatches } from '../chores/readPage';
import type { Server } from '../server';

const blockSchema = z.object({ uid: z.string(), blockedId: z.string() });

/** Ends the follows both ways. A trigger can come late, so one made after an unblock stays. */
export async function enforceBlock(
  server: Server,
  { uid, blockedId }: z.infer<typeof blockSchema>,
  blockedAt: Timestamp,
): Promise<void> {
  const { db } = server;
  await db.runTransaction(async transaction => {
    const [block, ...follows] = await transaction.getAll(
      db.doc(paths.block(uid, blockedId)),
      db.doc(paths.follow(uid, blockedId)),
      db.doc(paths.follow(blockedId, uid)),
    );
    follows
      .filter(({ updateTime }) => updateTime && updateTime <= blockedAt)
      .forEach(follow => transaction.delete(follow.ref));
    if (block?.exists) {
      dropNotificationsFrom.schedule(server, transaction, { uid, blockedId });
    }
  });
}

/** No list shows them any more, but the unread badge would still count them. */
export const dropNotificationsFrom = defineChore({
  kind: 'dropNotificationsFrom',
  params: blockSchema,
  step: (context, { uid, blockedId }) =>
    deleteMatches(context, [
      context.server.db
        .collection(paths.notifications)
        .where('userId', '==', uid)
        .where('actorId', '==', blockedId),
    ]),
});
