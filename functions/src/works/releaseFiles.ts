import { z } from 'zod';
import { defineChore } from '../chores/defineChore';

/** Removes files that a work or a profile, `targetId`, no longer names. */
export const releaseFiles = defineChore({
  kind: 'releaseFiles',
  params: z.object({ targetId: z.string(), blobPaths: z.array(z.string()) }),
  canRun: server => server.fileRemover !== null,
  async step({ server }, { blobPaths }) {
    await server.fileRemover?.remove(blobPaths);
    return null;
  },
});
