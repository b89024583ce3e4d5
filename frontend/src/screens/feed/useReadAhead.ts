import type { Work } from '@meguri/domain/work';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import type { Paged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import type { Session } from '../../shared/ports/Ports';
import { logFailure } from '../../shared/services/notices';
import { prefetchImages } from '../../shared/services/prefetchImages';
import { PAGE_SIZE, type Draw } from './FeedTransform';
import { setQuery } from './setQuery';

const CARDS_ON_A_SCREEN = 6;
/** Someone who shuffles again sooner than this does not pay for a second page. */
const DWELL_MS = 1_500;

function prefetchFirstScreen(session: Session, works: Work[]): void {
  const covers = works.slice(0, CARDS_ON_A_SCREEN).flatMap(work => work.cover ?? []);
  prefetchImages(
    session,
    covers.map(cover => cover.thumbnailPath),
  );
}

/** Holds one set ready for the shuffle and one page for the scroll, with their first pictures. */
export function useReadAhead({ items = [], loadMore }: Paged<Work>, upcoming: Draw): void {
  const session = useSession();
  const client = useQueryClient();
  // While every work fits on one page, a shuffle has to show what was posted a moment ago.
  const isWorthIt = useIsOnline() && items.length >= PAGE_SIZE;

  const readSecondPage = useEffectEvent(() => {
    if (items.length === PAGE_SIZE) {
      loadMore();
    }
  });
  useEffect(() => {
    if (!isWorthIt) {
      return undefined;
    }
    client
      .infiniteQuery({ ...setQuery(session, client, upcoming), networkMode: 'always' })
      .then(({ pages }) => prefetchFirstScreen(session, pages[0]?.items ?? []), logFailure);
    const dwell = setTimeout(readSecondPage, DWELL_MS);
    return () => clearTimeout(dwell);
  }, [client, isWorthIt, session, upcoming]);

  const prefetchLastPage = useEffectEvent(() => {
    prefetchFirstScreen(session, items.slice(-PAGE_SIZE));
  });
  useEffect(() => {
    if (items.length > PAGE_SIZE) {
      prefetchLastPage();
    }
  }, [items.length]);
}
