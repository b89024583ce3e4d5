import type { Work } from '@meguri/domain/work';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { Session } from '../ports/Ports';
import { fetchIsLiked, saveLike } from '../services/likeService';
import { readAgain } from '../services/listCache';
import { logFailure } from '../services/notices';
import { changeCachedWork, workKeys } from '../services/workCache';
import { useSession } from './useSession';
import { useToggle } from './useToggle';

export const LIKED_WORKS_KEY = workKeys.list('liked');

function likeQuery(session: Session, workId: string) {
  return {
    queryKey: ['isLiked', workId],
    queryFn: () => fetchIsLiked(session, workId),
    staleTime: Infinity,
  };
}

/** Asks for a page's hearts in one query, ahead of the cards that would each ask alone. */
export function prefetchLikes(client: QueryClient, session: Session, works: Work[]): void {
  for (const work of works) {
    const query = likeQuery(session, work.id);
    if (!client.getQueryState(query.queryKey)) {
      client.query(query).catch(logFailure);
    }
  }
}

export function useLike(workId: string) {
  const session = useSession();
  const client = useQueryClient();
  return useToggle({
    query: likeQuery(session, workId),
    save: async isLiked => {
      await saveLike(session, workId, isLiked);
      readAgain(client, LIKED_WORKS_KEY);
    },
    onShow: isLiked =>
      changeCachedWork(client, workId, work => ({
        ...work,
        likeCount: work.likeCount + (isLiked ? 1 : -1),
      })),
  });
}
