import { LIMITS } from '@meguri/domain/limits';
import { paths } from '@meguri/domain/paths';
import type { Server } from '../server';

/** Rules cannot count documents, so links past the limit are taken away afterwards. */
export async function trimRelatedLinks({ db }: Server, workId: string): Promise<void> {
  const surplus = await db
    .collection(paths.links(workId))
    .where('kind', '==', 'related')
    .orderBy('createdAt')
    .offset(LIMITS.relatedLinks)
    .get();
  await Promise.all(surplus.docs.map(link => link.ref.delete()));
}
