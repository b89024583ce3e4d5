import { LIMITS } from '@meguri/domain/limits';
import { linkSchema } from '@meguri/domain/link';
import { paths } from '@meguri/domain/paths';
import { workSchema, type Work } from '@meguri/domain/work';
import {
  collection,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import type { Session } from '../ports/Ports';
import { readAll } from './firestore';
import { publishedWorks } from './workService';

export function publishedParts(session: Session, seriesId: string): Query {
  return query(publishedWorks(session), where('seriesId', '==', seriesId));
}

/** The nearest published part on one side. Hidden and deleted parts are passed over. */
export async function fetchNeighbour(
  session: Session,
  { seriesId, seriesOrder }: Work,
  side: 'previous' | 'next',
): Promise<Work | null> {
  if (seriesId === null) {
    return null;
  }
  const nearest = query(
    publishedParts(session, seriesId),
    orderBy('seriesOrder', side === 'next' ? 'asc' : 'desc'),
    startAfter(seriesOrder),
    limit(1),
  );
  return (await readAll(nearest, workSchema))[0] ?? null;
}

export async function fetchRelatedIds({ db }: Session, workId: string): Promise<string[]> {
  const related = query(
    collection(db, paths.links(workId)),
    where('kind', '==', 'related'),
    orderBy('createdAt'),
    limit(LIMITS.relatedLinks),
  );
  return (await readAll(related, linkSchema)).map(link => link.toWorkId);
}
