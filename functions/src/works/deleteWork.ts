import { paths } from '@meguri/domain/paths';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { deleteMatches } from '../chores/readPage';
import { leaveSeries } from '../links/series';
import type { Server } from '../server';
import { readOwnWork } from './ownWork';
import { EVERY_REVISION, pruneContent } from './pruneContent';

export async function countBuyers({ db }: Server, workId: string): Promise<number> {
  const buyers = await db.collection(paths.unlocks).where('workId', '==', workId).count().get();
  return buyers.data().count;
}

/** A published work's document stays, marked deleted, so that nobody can take over its links. */
export async function deleteWork(server: Server, uid: string, workId: string) {
  const ref = server.db.doc(paths.work(workId));
  await server.db.runTransaction(async transaction => {
    if (!(await transaction.get(ref)).exists) {
      return;
    }
    const work = await readOwnWork(server, transaction, uid, workId);
    if (work?.status === 'deleted') {
      return;
    }
    if (work) {
      await leaveSeries(server, transaction, work);
      transaction.update(ref, {
        status: 'deleted',
        // Deleting must not reopen to its buyers what a moderator has hidden.
        wasHidden: work.status === 'hidden',
        updatedAt: FieldValue.serverTimestamp(),
      });
    } else {
      transaction.delete(ref);
    }
    const thumbnailPath = work?.cover?.thumbnailPath ?? null;
    unlinkWork.schedule(server, transaction, { workId, thumbnailPath });
  });
  return null;
}

/** Takes a deleted work out of likes and links, and its content too unless someone paid for it. */
export const unlinkWork = defineChore({
  kind: 'unlinkWork',
  params: z.object({ workId: z.string(), thumbnailPath: z.string().nullable() }),
  async step(context, { workId, thumbnailPath }) {
    const { server, batch } = context;
    const next = await deleteMatches(context, [
      server.db.collection(paths.likes).where('workId', '==', workId),
      server.db.collectionGroup('links').where('toWorkId', '==', workId),
      server.db.collection(paths.links(workId)),
    ]);
    if (next === null && (await countBuyers(server, workId)) === 0) {
      pruneContent.schedule(server, batch, { workId, thumbnailPath, below: EVERY_REVISION });
    }
    return next;
  },
});
