import { pagedQuery, usePaged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { workKeys } from '../../shared/services/workCache';
import { fetchParts } from './SeriesService';

export function useSeries(seriesId: string) {
  const session = useSession();
  return usePaged(
    pagedQuery(workKeys.list('series', seriesId), cursor => fetchParts(session, seriesId, cursor)),
  );
}
