import { isShownTo } from '@meguri/domain/filters';
import type { Work } from '@meguri/domain/work';
import { pagedQuery, usePaged, type Paged } from '../../../shared/hooks/usePaged';
import { useSession } from '../../../shared/hooks/useSession';
import { useViewer } from '../../../shared/hooks/useViewer';
import type { Session } from '../../../shared/ports/Ports';
import { fetchLikedWorks } from '../../../shared/services/likeService';
import { searchWorksByTitle } from '../../../shared/services/searchService';
import { workKeys } from '../../../shared/services/workCache';
import { fetchPublishedWorks, fetchWorksBy } from '../../../shared/services/workService';
import type { Cursor, Page } from '../../../shared/transforms/page';
import { workIdInLink } from '../../../shared/transforms/workLink';

export const SHELVES = ['own', 'liked'] as const;

export interface CandidateSource {
  shelf: (typeof SHELVES)[number];
  /** The start of a title, or a pasted link. It goes before the shelf. */
  typed: string;
}

/** The published works that the picker offers. */
export function useCandidates(
  source: CandidateSource,
  canLink: (work: Work) => boolean,
): Paged<Work> {
  const session = useSession();
  const viewer = useViewer();
  const list = usePaged({
    ...pagedQuery(workKeys.list('linkCandidates', source), cursor =>
      fetchCandidates(session, source, cursor),
    ),
    gcTime: 0,
    meta: { isTransient: true },
  });
  const isOffered = (work: Work) =>
    work.status === 'published' && isShownTo(viewer, work) && canLink(work);
  return { ...list, items: list.items?.filter(isOffered) };
}

async function fetchCandidates(
  session: Session,
  { shelf, typed }: CandidateSource,
  cursor: Cursor | null,
): Promise<Page<Work>> {
  const linkedId = workIdInLink(typed);
  if (linkedId) {
    return { items: await fetchPublishedWorks(session, [linkedId]), next: null };
  }
  if (typed) {
    return searchWorksByTitle(session, typed, cursor);
  }
  return shelf === 'liked'
    ? fetchLikedWorks(session, cursor)
    : fetchWorksBy(session, { creatorId: session.uid, genre: null }, cursor);
}
