import { toSearchKey } from '@meguri/domain/text/normalize';
import { workSchema, type Work } from '@meguri/domain/work';
import { documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import { readAll } from '../../shared/services/firestore';
import { publishedWorks } from '../../shared/services/workService';
import type { FeedFilter, LapPosition } from './FeedTransform';

/** The feed's only query. Nothing but the random key orders it. */
export function fetchStretch(
  session: Session,
  { genre, tag }: FeedFilter,
  { start, hasWrapped, after }: LapPosition,
  count: number,
): Promise<Work[]> {
  const stretch = query(
    publishedWorks(session),
    ...(genre ? [where('genre', '==', genre)] : []),
    ...(tag ? [where('tagKeys', 'array-contains', toSearchKey(tag))] : []),
    where('randKey', hasWrapped ? '<' : '>=', start),
    orderBy('randKey'),
    orderBy(documentId()),
    ...(after ? [startAfter(after.randKey, after.id)] : []),
    limit(count),
  );
  return readAll(stretch, workSchema);
}
