import type { Notification } from '@meguri/domain/notification';
import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { useViewer } from '../../shared/hooks/useViewer';
import { logFailure } from '../../shared/services/notices';
import { markRead, watchUnread } from './NotificationsService';
import { badgeText, isFromAnyOf } from './NotificationsTransform';

const unreadQuery = queryOptions<Notification[]>({
  queryKey: ['unreadNotifications'],
  queryFn: skipToken,
});

/** It counts no further than the badge shows, and is live while the badge is mounted. */
export function useUnreadCount(): number {
  const { blockedIds } = useViewer();
  const { data: unread = [] } = useQuery(unreadQuery);
  return unread.filter(notification => !isFromAnyOf(blockedIds, notification)).length;
}

export function useUnreadBadge(): string | undefined {
  const session = useSession();
  const client = useQueryClient();
  const { blockedIds } = useViewer();

  useEffect(() => {
    function onChange(unread: Notification[]): void {
      client.setQueryData(unreadQuery.queryKey, unread);
      // Nobody can open these, and left unread they would crowd the others out of the count.
      const hidden = unread.filter(notification => isFromAnyOf(blockedIds, notification));
      if (hidden.length > 0) {
        markRead(session, hidden).catch(logFailure);
      }
    }
    return watchUnread(session, { onChange, onError: logFailure });
  }, [client, session, blockedIds]);

  return badgeText(useUnreadCount());
}
