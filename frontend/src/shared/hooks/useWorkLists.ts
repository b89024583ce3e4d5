import type { Genre } from '@meguri/domain/genre';
import { fetchLikedWorks } from '../services/likeService';
import { workKeys } from '../services/workCache';
import { fetchWorksBy } from '../services/workService';
import { LIKED_WORKS_KEY } from './useLike';
import { pagedQuery, usePaged } from './usePaged';
import { useSession } from './useSession';

export function useLikedWorks() {
  const session = useSession();
  return usePaged(pagedQuery(LIKED_WORKS_KEY, cursor => fetchLikedWorks(session, cursor)));
}

export function useWorksBy(creatorId: string, genre: Genre | null) {
  const session = useSession();
  return usePaged(
    pagedQuery(workKeys.list('by', creatorId, genre), cursor =>
      fetchWorksBy(session, { creatorId, genre }, cursor),
    ),
  );
}
