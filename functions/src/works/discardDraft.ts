import { paths } from '@meguri/domain/paths';
import type { discardDraftCall } from '@meguri/domain/workCalls';
import { isBlobPathOf } from '@meguri/domain/workContent';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { filesOfPage, releaseFiles } from '../files/releaseFiles';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { readOwnWork } from './ownWork';

const ABANDONED_AFTER_MS = 30 * 24 * 60 * 60_000;
const MAX_SWEPT_AT_ONCE = 500;

/**
 * Removes an unpublished revision and the files sent for it. The app cannot know whether a publish
 * whose answer was lost went through, so it may name files that are needed. Those are spared.
 */
export async function discardDraft(
  server: Server,
  uid: string,
  { workId, blobPaths }: z.infer<typeof discardDraftCall.input>,
) {
  if (!blobPaths.every(path => isBlobPathOf(uid, path))) {
    refuse('notAllowed');
  }
  await server.db.runTransaction(async transaction => {
    if ((await transaction.get(server.db.doc(paths.work(workId)))).exists) {
      const work = await readOwnWork(server, transaction, uid, workId);
      await dropUnpublished(server, transaction, workId, work?.revision);
    }
    if (blobPaths.length > 0) {
      releaseFiles.schedule(server, transaction, { uid, workId, blobPaths });
    }
  });
  return null;
}

/**
 * Deletes the documents of posts that were begun long ago and never published. Their files stay:
 * a device that still has the draft writes the documents again, but sends no file twice.
 */
export async function sweepDrafts(server: Server): Promise<void> {
  const abandoned = await server.db
    .collection(paths.works)
    .where('status', '==', 'draft')
    .where('createdAt', '<', Timestamp.fromMillis(Date.now() - ABANDONED_AFTER_MS))
    .limit(MAX_SWEPT_AT_ONCE)
    .get();
  for (const { ref } of abandoned.docs) {
    await server.db.runTransaction(async transaction => {
      if ((await transaction.get(ref)).get('status') === 'draft') {
        await dropUnpublished(server, transaction, ref.id);
      }
    });
  }
}

/**
 * Deletes what lies past the published revision, and gives the files that it named. A draft goes
 * whole, in this one write: its id is free afterwards, so no chore may be left to clean up under it.
 */
export async function dropUnpublished(
  { db }: Server,
  transaction: Transaction,
  workId: string,
  publishedRevision = 0,
): Promise<string[]> {
  const unpublishedIn = (path: string) =>
    db.collection(path).where('revision', '>', publishedRevision);
  const [pages, chunks] = await Promise.all([
    transaction.get(unpublishedIn(paths.pages(workId))),
    transaction.get(unpublishedIn(paths.chunks(workId)).select()),
  ]);
  [...pages.docs, ...chunks.docs].forEach(part => transaction.delete(part.ref));
  if (publishedRevision === 0) {
    transaction.delete(db.doc(paths.work(workId)));
  }
  return pages.docs.flatMap(filesOfPage);
}
