import { pagedQuery, usePaged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { bookKeys } from '../../shared/services/pointCache';
import { fetchUnlocks } from './UnlockedWorksService';

export function useUnlocks() {
  const session = useSession();
  return usePaged(pagedQuery(bookKeys.unlocks, cursor => fetchUnlocks(session, cursor)));
}
