import type { ThreadId, ThreadMessage } from '@meguri/domain/job';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { jobKeys } from '../../shared/hooks/useJob';
import { useSession } from '../../shared/hooks/useSession';
import { logFailure } from '../../shared/services/notices';
import { markRead } from './ThreadService';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A message is read when it arrives in front of someone: not under another screen or in a pocket. */
export function useMarkRead(thread: ThreadId, latest: ThreadMessage | null | undefined): void {
  const session = useSession();
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  const isSeen = isFocused && isActive && latest && latest.senderId !== session.uid;
  const seenUntil = isSeen ? latest.createdAt : null;

  useEffect(() => {
    if (seenUntil !== null && isOnline) {
      const queryKey = jobKeys.readAt(thread);
      void client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, seenUntil);
      markRead(session, thread).catch(logFailure);
    }
  }, [client, session, thread, seenUntil, isOnline]);
}
