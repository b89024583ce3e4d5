import { fetchIsFollowing, saveFollow } from '../services/followService';
import { useSession } from './useSession';
import { useToggle } from './useToggle';

export function useFollow(uid: string) {
  const session = useSession();
  return useToggle({
    query: {
      queryKey: ['follows', 'isFollowing', uid],
      queryFn: () => fetchIsFollowing(session, uid),
    },
    save: isOn => saveFollow(session, uid, isOn),
  });
}
