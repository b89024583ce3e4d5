import { paths } from '@meguri/domain/paths';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { Server } from '../server';
import type { Writer } from '../shared/documents';

const MAX_FILTER_VALUES = 30;

/** `accounts/{uid}/fileClaims/{id}`: files that a published work or an open case needs. */
export const claimSchema = z.object({ holderId: z.string(), blobPaths: z.array(z.string()) });
type Claim = z.infer<typeof claimSchema>;

export function claimFiles({ db }: Server, writer: Writer, path: string, claim: Claim): void {
  if (claim.blobPaths.length > 0) {
    writer.set(db.doc(path), claim);
  }
}

/** Those of a user's files that nothing claims. */
export async function withoutClaimed(
  { db }: Server,
  uid: string,
  blobPaths: string[],
): Promise<string[]> {
  const claims = db.collection(paths.fileClaims(uid));
  const unclaimed = new Set(blobPaths);
  for (const some of chunk(blobPaths, MAX_FILTER_VALUES)) {
    if (some.some(blobPath => unclaimed.has(blobPath))) {
      const { docs } = await claims.where('blobPaths', 'array-contains-any', some).get();
      docs
        .flatMap(claim => claimSchema.parse(claim.data()).blobPaths)
        .forEach(blobPath => unclaimed.delete(blobPath));
    }
  }
  return [...unclaimed];
}
