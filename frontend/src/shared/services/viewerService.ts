import { DEFAULT_FILTERS, filtersSchema, type Viewer } from '@meguri/domain/filters';
import { paths } from '@meguri/domain/paths';
import { collection, orderBy, query } from 'firebase/firestore';
import { z } from 'zod';
import type { Session } from '../ports/Ports';
import { readAll, readDocument } from './firestore';

const blockedIdSchema = z.object({ blockedId: z.string() }).transform(block => block.blockedId);

export async function fetchViewer(session: Session): Promise<Viewer> {
  const { db, uid } = session;
  const [filters, blockedIds] = await Promise.all([
    readDocument(session, paths.filters(uid), filtersSchema),
    readAll(
      query(collection(db, paths.blocks(uid)), orderBy('createdAt', 'desc')),
      blockedIdSchema,
    ),
  ]);
  return { uid, filters: filters ?? DEFAULT_FILTERS, blockedIds };
}
