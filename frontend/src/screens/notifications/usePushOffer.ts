import { useQuery } from '@tanstack/react-query';
import { useFollowCount } from '../../shared/hooks/useFollow';
import { pushPermissionQuery, useAskForPush } from '../../shared/hooks/usePushPermission';
import { useSession } from '../../shared/hooks/useSession';
import { showFailure } from '../../shared/services/notices';

/** The way to turn pushes on, for one who follows people but said no, or has a new phone. */
export function usePushOffer(): (() => void) | null {
  const session = useSession();
  const { data: permission } = useQuery(pushPermissionQuery(session));
  const followingCount = useFollowCount({ uid: session.uid, side: 'following' });
  const ask = useAskForPush();

  if (!followingCount || !permission || permission === 'granted') {
    return null;
  }
  return permission === 'denied'
    ? () => void session.openSettings().catch(showFailure)
    : ask.mutate;
}
