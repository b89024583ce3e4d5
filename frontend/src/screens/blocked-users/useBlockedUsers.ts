import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { Paged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { viewerQuery } from '../../shared/hooks/useViewer';

/** Every list filters by these uids, so they are all here already. Names load as rows mount. */
export function useBlockedUsers(): Paged<string> {
  const { data, error, isFetching, refetch } = useQuery(viewerQuery(useSession()));
  return {
    items: data?.blockedIds,
    hasMore: false,
    error,
    isFetching,
    loadMore: noop,
    retry: () => void refetch(),
    refresh: refetch,
  };
}
