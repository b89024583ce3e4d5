import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { countCircle, fetchIsFollowing, saveFollow, type Circle } from '../services/followService';
import { readAgain } from '../services/listCache';
import { useAskForPush } from './usePushPermission';
import { useSession } from './useSession';
import { useToggle } from './useToggle';

export const followKeys = {
  /** All that is known of one person's follows. */
  of: (uid: string) => ['follows', uid] as const,
  isFollowed: (uid: string) => ['follows', uid, 'isFollowed'] as const,
  circle: ({ uid, side }: Circle) => ['follows', uid, side] as const,
  count: ({ uid, side }: Circle) => ['follows', uid, side, 'count'] as const,
  list: ({ uid, side }: Circle) => ['follows', uid, side, 'list'] as const,
};

export function useFollowCount(circle: Circle): number | undefined {
  const session = useSession();
  return useQuery({
    queryKey: followKeys.count(circle),
    queryFn: () => countCircle(session, circle),
  }).data;
}

export function useFollow(uid: string) {
  const session = useSession();
  const client = useQueryClient();
  const askForPush = useAskForPush();
  const queryKey = followKeys.isFollowed(uid);
  const circles: Circle[] = [
    { uid, side: 'followers' },
    { uid: session.uid, side: 'following' },
  ];

  return useToggle({
    query: { queryKey, queryFn: () => fetchIsFollowing(session, uid) },
    onShow: isOn => circles.forEach(circle => shiftCount(client, circle, isOn ? 1 : -1)),
    save: async isOn => {
      await saveFollow(session, uid, isOn);
      if (isOn) {
        askForPush.mutate();
      }
      // While a later tap waits to be saved, the server's counts would undo it on screen.
      if (client.getQueryData(queryKey) === isOn) {
        circles.forEach(circle => readAgain(client, followKeys.circle(circle)));
      }
    },
  });
}

function shiftCount(client: QueryClient, circle: Circle, by: number): void {
  const queryKey = followKeys.count(circle);
  const count = client.getQueryData<number>(queryKey);
  if (count !== undefined) {
    void client.cancelQueries({ queryKey });
    client.setQueryData(queryKey, count + by);
  }
}
