import type { Work } from '@meguri/domain/work';
import { useQueries } from '@tanstack/react-query';
import { useSession } from '../../shared/hooks/useSession';
import { chunkQuery, outlineQuery } from '../../shared/hooks/useWorkContent';

/** Fetches what the reader opens with while the excerpt is being read. */
export function useFirstChunk(work: Work, isOpen: boolean): void {
  const session = useSession();
  const ahead = { enabled: isOpen, notifyOnChangeProps: [] };
  useQueries({
    queries: [
      { ...outlineQuery(session, work), ...ahead },
      { ...chunkQuery(session, work, 0), ...ahead },
    ],
  });
}
