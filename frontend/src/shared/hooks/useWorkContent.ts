import type { Work } from '@meguri/domain/work';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Session } from '../ports/Ports';
import {
  fetchChunk,
  fetchIsUnlocked,
  fetchOutline,
  fetchPages,
  type Revision,
} from '../services/contentService';
import { useSession } from './useSession';

function contentQuery<T>(work: Revision, part: string | number, queryFn: () => Promise<T>) {
  // A revision never changes.
  return queryOptions({
    queryKey: ['content', work.id, work.revision, part],
    queryFn,
    staleTime: 'static',
  });
}

export function pagesQuery(session: Session, work: Revision) {
  return contentQuery(work, 'pages', () => fetchPages(session, work));
}

export function outlineQuery(session: Session, work: Revision) {
  return contentQuery(work, 'outline', () => fetchOutline(session, work));
}

export function chunkQuery(session: Session, work: Revision, order: number) {
  return contentQuery(work, order, () => fetchChunk(session, work, order));
}

export function unlockQuery(session: Session, workId: string) {
  return queryOptions({
    queryKey: ['isUnlocked', workId],
    queryFn: () => fetchIsUnlocked(session, workId),
  });
}

/** Whether this person may read past the preview. The rules decide; this only knows what to ask. */
export function useAccess(work: Work): 'open' | 'locked' | 'unknown' {
  const session = useSession();
  const needsUnlock = work.pointPrice > 0 && work.creatorId !== session.uid;
  const { data: isUnlocked } = useQuery({ ...unlockQuery(session, work.id), enabled: needsUnlock });

  if (!needsUnlock || isUnlocked) {
    return 'open';
  }
  return isUnlocked === undefined ? 'unknown' : 'locked';
}
