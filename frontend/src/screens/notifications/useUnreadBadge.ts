import type { Notification } from '@meguri/domain/notification';
import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { useViewer } from '../../shared/hooks/useViewer';
import { logFailure } from '../../shared/services/notices';
import { markRead, watchUnread } from './NotificationsService';
import { badgeText, isFromAnyOf } from './NotificationsTransform';

const unreadCountQuery = queryOptions<number>({ queryKey: ['unreadCount'], queryFn: skipToken });

/** It counts no further than the badge shows, and is live while the badge is mounted. */
export function useUnreadCount(): number {
  return useQuery(unreadCountQuery).data ?? 0;
}

export function useUnreadBadge(): string | undefined {
  const session = useSession();
  const client = useQueryClient();
  const { blockedIds } = useViewer();

  useEffect(() => {
    function onChange(unread: Notification[]): void {
      const hidden = unread.filter(notification => isFromAnyOf(blockedIds, notification));
      client.setQueryData(unreadCountQuery.queryKey, unread.length - hidden.length);
      // Nobody can open these, and left unread they would crowd the others out of the count.
      if (hidden.length > 0) {
        markRead(session, hidden).catch(logFailure);
      }
    }
    return watchUnread(session, { onChange, onError: logFailure });
  }, [client, session, blockedIds]);

  return badgeText(useUnreadCount());
}
