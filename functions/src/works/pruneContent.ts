import { paths } from '@meguri/domain/paths';
import { blobPathsOf, workPageSchema } from '@meguri/domain/workContent';
import { compact, difference, partition } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { deleteMatches } from '../chores/readPage';
import { releaseFiles } from './releaseFiles';

export const EVERY_REVISION = Number.MAX_SAFE_INTEGER;

/** Deletes a work's revisions below one, and releases the files that no later one names. */
export const pruneContent = defineChore({
  kind: 'pruneContent',
  params: z.object({
    workId: z.string(),
    below: z.number(),
    /** The thumbnail that the pruned revision had. */
    thumbnailPath: z.string().nullable(),
  }),
  async step(context, { workId, below, thumbnailPath }) {
    const { server, batch } = context;
    const { db } = server;
    const [work, pages] = await Promise.all([
      db.doc(paths.work(workId)).get(),
      db.collection(paths.pages(workId)).get(),
    ]);
    const [pruned, kept] = partition(pages.docs, page => page.get('revision') < below);
    const keepsThumbnail =
      below !== EVERY_REVISION && work.get('cover.thumbnailPath') === thumbnailPath;
    const blobPaths = difference(
      compact([...pruned.flatMap(filesOf), !keepsThumbnail && thumbnailPath]),
      kept.flatMap(filesOf),
    );

    pruned.forEach(page => batch.delete(page.ref));
    if (blobPaths.length > 0) {
      releaseFiles.schedule(server, batch, { targetId: workId, blobPaths });
    }
    if (below === EVERY_REVISION) {
      batch.delete(db.doc(paths.outline(workId)));
    }
    return deleteMatches(context, [
      db.collection(paths.chunks(workId)).where('revision', '<', below).orderBy('revision'),
    ]);
  },
});

function filesOf(page: QueryDocumentSnapshot): string[] {
  return blobPathsOf(workPageSchema.parse(page.data()));
}
