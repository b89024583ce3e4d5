import { isShownTo } from '@meguri/domain/filters';
import type { Work } from '@meguri/domain/work';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useNeighbour } from '../../shared/hooks/useNeighbour';
import { pagedQuery, usePaged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { useViewer } from '../../shared/hooks/useViewer';
import { workKeys } from '../../shared/services/workCache';
import { fetchPlaceInSeries, fetchRelatedWorks } from './WorkService';

export function useLinkedWorks(work: Work) {
  const session = useSession();
  const viewer = useViewer();
  const { seriesId, seriesOrder } = work;

  const { data: place } = useQuery({
    queryKey: workKeys.place(seriesId, seriesOrder),
    queryFn:
      seriesId !== null && seriesOrder !== null && work.status === 'published'
        ? () => fetchPlaceInSeries(session, seriesId, seriesOrder)
        : skipToken,
    staleTime: 0,
  });
  const related = usePaged({
    ...pagedQuery(workKeys.list('related', work.id), async () => ({
      items: await fetchRelatedWorks(session, work.id),
      next: null,
    })),
    staleTime: 0,
  });

  return {
    place: place && place.total > 1 ? place : null,
    previous: useNeighbour(work, 'previous'),
    next: useNeighbour(work, 'next'),
    related: related.items?.filter(other => isShownTo(viewer, other)) ?? [],
  };
}
