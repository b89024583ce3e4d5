import { paths } from '@meguri/domain/paths';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { deleteMatches } from '../chores/readPage';
import { releaseFiles } from '../files/releaseFiles';
import { leaveSeries } from '../links/series';
import type { Server } from '../server';
import { hasBuyers, likesAndLinksTo } from './audience';
import { dropUnpublished } from './discardDraft';
import { readOwnWork } from './ownWork';
import { EVERY_REVISION, pruneContent } from './pruneContent';

/** A published work's document stays, marked deleted, so that nobody can take over its links. */
export async function deleteWork(server: Server, uid: string, workId: string) {
  const ref = server.db.doc(paths.work(workId));
  await server.db.runTransaction(async transaction => {
    if (!(await transaction.get(ref)).exists) {
      return;
    }
    const work = await readOwnWork(server, transaction, uid, workId);
    if (!work) {
      const blobPaths = await dropUnpublished(server, transaction, workId);
      releaseFiles.schedule(server, transaction, { uid, workId, blobPaths });
    } else if (work.status !== 'deleted') {
      await leaveSeries(server, transaction, work);
      transaction.update(ref, {
        status: 'deleted',
        // Deleting must not reopen to its buyers what a moderator has hidden.
        wasHidden: work.status === 'hidden',
        updatedAt: FieldValue.serverTimestamp(),
      });
      const thumbnailPath = work.cover?.thumbnailPath ?? null;
      unlinkWork.schedule(server, transaction, { uid, workId, thumbnailPath });
    }
  });
  return null;
}

/** Takes a deleted work out of likes and links, and its content too unless someone paid for it. */
export const unlinkWork = defineChore({
  kind: 'unlinkWork',
  params: z.object({ uid: z.string(), workId: z.string(), thumbnailPath: z.string().nullable() }),
  async step(context, work) {
    const { workId } = work;
    const { server, batch } = context;
    const next = await deleteMatches(context, [
      ...likesAndLinksTo(server, workId),
      server.db.collection(paths.links(workId)),
    ]);
    if (next === null && !(await hasBuyers(server, workId))) {
      pruneContent.schedule(server, batch, { ...work, below: EVERY_REVISION });
    }
    return next;
  },
});
