import type { Viewer } from '@meguri/domain/filters';
import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import type { Session } from '../ports/Ports';
import { fetchViewer } from '../services/viewerService';
import { useSession } from './useSession';

export function viewerQuery(session: Session) {
  return queryOptions({
    queryKey: ['viewer'],
    queryFn: () => fetchViewer(session),
    staleTime: Infinity,
  });
}

/** Blocks and filters. They are loaded before any screen, so that nothing unwanted flashes by. */
export function useViewer(): Viewer {
  return useSuspenseQuery(viewerQuery(useSession())).data;
}
