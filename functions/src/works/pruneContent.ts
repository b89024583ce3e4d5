import { paths } from '@meguri/domain/paths';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { deleteMatches } from '../chores/readPage';
import { filesOfPage, releaseFiles } from '../files/releaseFiles';

export const EVERY_REVISION = Number.MAX_SAFE_INTEGER;

/** Deletes a work's revisions below one, and releases their files. */
export const pruneContent = defineChore({
  kind: 'pruneContent',
  params: z.object({
    uid: z.string(),
    workId: z.string(),
    below: z.number(),
    /** The thumbnail that the pruned revision had. */
    thumbnailPath: z.string().nullable(),
  }),
  async step(context, { uid, workId, below, thumbnailPath }) {
    const { server, batch } = context;
    const prunedIn = (path: string) =>
      server.db.collection(path).where('revision', '<', below).orderBy('revision');

    const pages = (await prunedIn(paths.pages(workId)).get()).docs;
    pages.forEach(page => batch.delete(page.ref));
    const blobPaths = uniq(compact([...pages.flatMap(filesOfPage), thumbnailPath]));
    if (blobPaths.length > 0) {
      releaseFiles.schedule(server, batch, { uid, workId, blobPaths });
    }
    if (below === EVERY_REVISION) {
      batch.delete(server.db.doc(paths.outline(workId)));
      batch.delete(server.db.doc(paths.fileClaim(uid, 'work', workId)));
    }
    return deleteMatches(context, [prunedIn(paths.chunks(workId))]);
  },
});
