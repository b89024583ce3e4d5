import { paths } from '@meguri/domain/paths';
import { blobPathsOf, workPageSchema } from '@meguri/domain/workContent';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { holdAsEvidence } from '../moderation/evidence';
import type { Server } from '../server';

/**
 * Removes those of the files that a work or a profile, `targetId`, no longer names. While a report
 * of it is open they wait, so that a moderator sees what was reported.
 */
export const releaseFiles = defineChore({
  kind: 'releaseFiles',
  params: z.object({ targetId: z.string(), blobPaths: z.array(z.string()) }),
  canRun: server => server.fileRemover !== null,
  async step({ server }, { targetId, blobPaths }) {
    const named = await readNamedFiles(server, targetId);
    const unnamed = blobPaths.filter(blobPath => !named.has(blobPath));
    if (unnamed.length > 0 && !(await holdAsEvidence(server, targetId, unnamed))) {
      await server.fileRemover?.remove(unnamed);
    }
    return null;
  },
});

export function filesOfPage(page: QueryDocumentSnapshot): string[] {
  return blobPathsOf(workPageSchema.parse(page.data()));
}

async function readNamedFiles({ db }: Server, targetId: string): Promise<Set<unknown>> {
  const [profile, work, pages] = await Promise.all([
    db.doc(paths.user(targetId)).get(),
    db.doc(paths.work(targetId)).get(),
    db.collection(paths.pages(targetId)).get(),
  ]);
  return new Set<unknown>([
    profile.get('avatarUrl'),
    // A deleted work's document stays, but needs no thumbnail once its pages have gone.
    pages.empty ? null : work.get('cover.thumbnailPath'),
    ...pages.docs.flatMap(filesOfPage),
  ]);
}
