import type { Notification } from '@meguri/domain/notification';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { pagedQuery, usePaged, type Paged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { useViewer } from '../../shared/hooks/useViewer';
import { changeCachedItems } from '../../shared/services/listCache';
import { logFailure } from '../../shared/services/notices';
import { fetchNotifications, watchNewest } from './NotificationsService';
import { isFromAnyOf, joinLive, mayHaveGap } from './NotificationsTransform';

const LIST_KEY = ['notifications'];

/** Newest first and live, less those from people whom the viewer has blocked. */
export function useNotifications(): Paged<Notification> {
  const session = useSession();
  const client = useQueryClient();
  const { blockedIds } = useViewer();
  const [live, setLive] = useState<Notification[]>();
  const list = usePaged(pagedQuery(LIST_KEY, cursor => fetchNotifications(session, cursor)));
  const fetched = list.items;

  useEffect(() => {
    let liveAtFetch: Notification[] | undefined;
    function onChange(newest: Notification[]): void {
      setLive(newest);
      liveAtFetch ??= newest;
      if (mayHaveGap(newest, liveAtFetch)) {
        liveAtFetch = newest;
        void client.invalidateQueries({ queryKey: LIST_KEY });
      }
    }
    return watchNewest(session, { onChange, onError: logFailure });
  }, [client, session]);

  const items = useMemo(() => {
    const all = live ? joinLive(live, fetched ?? []) : fetched;
    return all?.filter(notification => !isFromAnyOf(blockedIds, notification));
  }, [live, fetched, blockedIds]);
  return { ...list, items };
}

/** Fetched pages are not watched, so they are told. Without an id, all of them are read. */
export function showAsRead(client: QueryClient, id?: string): void {
  changeCachedItems<Notification>(client, { queryKey: LIST_KEY }, item =>
    id === undefined || id === item.id ? { ...item, readAt: item.readAt ?? Date.now() } : item,
  );
}
