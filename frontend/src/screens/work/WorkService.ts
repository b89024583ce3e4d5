import type { Work } from '@meguri/domain/work';
import { countBuyersCall, deleteWorkCall } from '@meguri/domain/workCalls';
import { query, where } from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import { readCount } from '../../shared/services/firestore';
import { call } from '../../shared/services/functions';
import { fetchRelatedIds, publishedParts } from '../../shared/services/linkService';
import { fetchPublishedWorks } from '../../shared/services/workService';

export async function fetchRelatedWorks(session: Session, workId: string): Promise<Work[]> {
  return fetchPublishedWorks(session, await fetchRelatedIds(session, workId));
}

/** Counted, not stored, so that hiding or deleting a part renumbers nothing. */
export async function fetchPlaceInSeries(session: Session, seriesId: string, seriesOrder: number) {
  const parts = publishedParts(session, seriesId);
  const [part, total] = await Promise.all([
    readCount(query(parts, where('seriesOrder', '<=', seriesOrder))),
    readCount(parts),
  ]);
  return { seriesId, part, total };
}

export function countBuyers(session: Session, workId: string): Promise<number> {
  return call(session, countBuyersCall, { workId });
}

export async function deleteWork(session: Session, workId: string): Promise<void> {
  await call(session, deleteWorkCall, { workId });
}
