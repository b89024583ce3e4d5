import type { Work } from '@meguri/domain/work';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import { ON_DEVICE, useChangeDeviceValue, useDeviceValue } from '../../shared/hooks/useDeviceValue';
import { pagedQuery, usePaged } from '../../shared/hooks/usePaged';
import { RECENT_WORKS } from '../../shared/hooks/useRecentWorks';
import { useSession } from '../../shared/hooks/useSession';
import { workKeys } from '../../shared/services/workCache';
import { fetchPublishedWorks } from '../../shared/services/workService';

const PAGE_SIZE = 20;
const QUERY_KEY = workKeys.list('recent');

export function useRecentList() {
  const session = useSession();
  const client = useQueryClient();
  const ids = useDeviceValue(RECENT_WORKS);
  const changeIds = useChangeDeviceValue(RECENT_WORKS);
  const count = ids?.length ?? 0;

  /** Offline, the list is made of the works that can still be opened. */
  async function findWorks(workIds: string[]): Promise<Work[]> {
    try {
      return await fetchPublishedWorks(session, workIds);
    } catch (error) {
      if (onlineManager.isOnline()) {
        throw error;
      }
      return compact(workIds.map(id => client.getQueryData<Work | null>(workKeys.one(id))));
    }
  }

  const list = usePaged({
    ...pagedQuery<Work, number>(QUERY_KEY, async offset => {
      const end = (offset ?? 0) + PAGE_SIZE;
      const items = await findWorks(ids?.slice(end - PAGE_SIZE, end) ?? []);
      return { items, next: end < count ? end : null };
    }),
    ...ON_DEVICE,
    enabled: ids !== undefined,
    gcTime: 0,
  });
  useEffect(() => void client.invalidateQueries({ queryKey: QUERY_KEY }), [client, ids]);

  return { list, canClear: count > 0, clear: () => changeIds(() => []) };
}
