import { followKeys } from '../../shared/hooks/useFollow';
import { pagedQuery, usePaged, type Paged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { useViewer } from '../../shared/hooks/useViewer';
import { fetchCircle, type Circle } from '../../shared/services/followService';

/** The uids in a circle, less those that the viewer has blocked. */
export function useFollows(circle: Circle): Paged<string> {
  const session = useSession();
  const { blockedIds } = useViewer();
  const people = usePaged({
    ...pagedQuery(followKeys.list(circle), cursor => fetchCircle(session, circle, cursor)),
    staleTime: 0,
  });
  return { ...people, items: people.items?.filter(uid => !blockedIds.includes(uid)) };
}
