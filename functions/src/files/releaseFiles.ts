import { paths } from '@meguri/domain/paths';
import { blobPathsOf, workPageSchema } from '@meguri/domain/workContent';
import { difference, uniq } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { withoutClaimed } from './claims';

/**
 * Removes those of a user's files that nothing needs. Any of their works may name any of their
 * files, so it is not enough that the one which lets go of a file, `workId`, no longer names it.
 */
export const releaseFiles = defineChore({
  kind: 'releaseFiles',
  params: z.object({
    uid: z.string(),
    workId: z.string().nullable(),
    blobPaths: z.array(z.string()),
  }),
  canRun: server => server.fileRemover !== null,
  async step({ server }, { uid, workId, blobPaths }) {
    const { db } = server;
    // Pages come before claims: a revision that is published in between is then seen in one of them.
    const [profile, pages] = await Promise.all([
      db.doc(paths.user(uid)).get(),
      workId === null ? null : db.collection(paths.pages(workId)).get(),
    ]);
    const unnamed = difference(uniq(blobPaths), pages?.docs.flatMap(filesOfPage) ?? []).filter(
      blobPath => blobPath !== profile.get('avatarUrl'),
    );
    const unneeded = await withoutClaimed(server, uid, unnamed);
    if (unneeded.length > 0) {
      await server.fileRemover?.remove(unneeded);
    }
    return null;
  },
});

export function filesOfPage(page: QueryDocumentSnapshot): string[] {
  return blobPathsOf(workPageSchema.parse(page.data()));
}
