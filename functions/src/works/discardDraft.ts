import { paths } from '@meguri/domain/paths';
import type { discardDraftCall } from '@meguri/domain/workCalls';
import { blobPathsOf, isBlobPathOf, workPageSchema } from '@meguri/domain/workContent';
import { difference, partition } from 'es-toolkit';
import type { z } from 'zod';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { readOwnWork } from './ownWork';
import { releaseFiles } from './releaseFiles';

/**
 * Removes an unpublished revision and the files sent for it. The app cannot know whether a publish
 * whose answer was lost went through, so what the work names is spared here.
 */
export async function discardDraft(
  server: Server,
  uid: string,
  { workId, blobPaths }: z.infer<typeof discardDraftCall.input>,
) {
  const { db } = server;
  if (!blobPaths.every(path => isBlobPathOf(uid, path))) {
    refuse('notAllowed');
  }
  const ref = db.doc(paths.work(workId));
  await db.runTransaction(async transaction => {
    if (!(await transaction.get(ref)).exists) {
      return;
    }
    const work = await readOwnWork(server, transaction, uid, workId);
    const revision = work?.revision ?? 0;
    const [pages, chunks] = await Promise.all([
      transaction.get(db.collection(paths.pages(workId))),
      transaction.get(
        db.collection(paths.chunks(workId)).where('revision', '>', revision).select(),
      ),
    ]);
    const [unpublished, kept] = partition(pages.docs, page => page.get('revision') > revision);
    const named = kept.flatMap(page => blobPathsOf(workPageSchema.parse(page.data())));
    const unnamed = difference(blobPaths, [...named, work?.cover?.thumbnailPath ?? '']);

    [...unpublished, ...chunks.docs].forEach(part => transaction.delete(part.ref));
    if (!work) {
      transaction.delete(ref);
    }
    if (unnamed.length > 0) {
      releaseFiles.schedule(server, transaction, { targetId: workId, blobPaths: unnamed });
    }
  });
  return null;
}
