import type { PushPayload } from '@meguri/domain/notification';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { useSession } from '../../shared/hooks/useSession';
import { markAllRead, markRead } from './NotificationsService';
import { showAsRead } from './useNotifications';

export function useMarkRead({ isQuiet = false } = {}) {
  const session = useSession();
  const client = useQueryClient();
  return useMutation({
    meta: { showsOwnFailure: isQuiet },
    mutationFn: (id: string) => markRead(session, [{ id }]),
    onSuccess: (_nothing, id) => showAsRead(client, id),
  });
}

export function useMarkAllRead() {
  const session = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => markAllRead(session),
    onSuccess: () => showAsRead(client),
  });
}

/** Opens the target, whose own screen says so if it is gone. Offline, it only stays unread. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const { mutate: markQuietly } = useMarkRead({ isQuiet: true });

  return useCallback(
    (notification: PushPayload & { readAt?: number | null }) => {
      if (notification.type === 'new_work') {
        navigation.push('Work', { workId: notification.refId });
      } else if (notification.type === 'job_reply') {
        navigation.push('Thread', { jobId: notification.refId, creatorId: notification.creatorId });
      } else {
        navigation.navigate('Points', undefined, { merge: true });
      }
      if (!notification.readAt) {
        markQuietly(notification.id);
      }
    },
    [navigation, markQuietly],
  );
}
