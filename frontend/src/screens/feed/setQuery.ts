import { isShownTo } from '@meguri/domain/filters';
import type { Work } from '@meguri/domain/work';
import type { QueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { pagedQuery, type PagedQuery, type Pages } from '../../shared/hooks/usePaged';
import { viewerQuery } from '../../shared/hooks/useViewer';
import type { Session } from '../../shared/ports/Ports';
import { workKeys } from '../../shared/services/workCache';
import { fetchStretch } from './FeedService';
import { drawFirstPage, drawPage, type Draw, type LapPosition, type Ring } from './FeedTransform';

const LAUNCHED_AT_MS = Date.now();
const UNSEEN_SET_KEPT_MS = 10 * 60_000;

type SetQuery = PagedQuery<Work, LapPosition>;

const keyOf = (draw: Partial<Draw> | null) => workKeys.list('feed', draw);

/** The works of one draw. */
export function setQuery(session: Session, client: QueryClient, draw: Draw): SetQuery {
  const queryKey = keyOf(draw);
  const query = pagedQuery<Work, LapPosition>(queryKey, position => {
    const viewer = client.getQueryData(viewerQuery(session).queryKey);
    // A redraw in mid-lap moves works that were shown into the part still to come.
    const shownPages = position ? client.getQueryData<Pages<Work>>(queryKey)?.pages : [];
    const shownIds = new Set(shownPages?.flatMap(page => page.items.map(work => work.id)));

    const ring: Ring<Work> = {
      read: (from, count) => fetchStretch(session, draw, from, count),
      accepts: work =>
        work.creatorId !== session.uid &&
        !shownIds.has(work.id) &&
        (!viewer || isShownTo(viewer, work)),
    };
    return position ? drawPage(ring, position) : drawFirstPage(ring, draw);
  });

  return {
    ...query,
    gcTime: UNSEEN_SET_KEPT_MS,
    // Cards never move under a finger: only a set saved by an earlier launch is read again.
    staleTime: ({ state }) => (state.dataUpdatedAt < LAUNCHED_AT_MS ? 0 : 'static'),
  };
}

/** Forgets a feed's sets but for these. One that an earlier launch read ahead goes too. */
export function dropOtherSets(
  client: QueryClient,
  tag: string | null,
  kept: (Draw | null)[],
): void {
  client.removeQueries({
    queryKey: keyOf({ tag }),
    type: 'inactive',
    fetchStatus: 'idle',
    predicate: ({ queryKey }) => !kept.some(draw => isEqual(queryKey, keyOf(draw))),
  });
}
