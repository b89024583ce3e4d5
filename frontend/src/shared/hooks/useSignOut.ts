import { useMutation } from '@tanstack/react-query';
import { signOut } from '../services/authService';
import { logFailure } from '../services/notices';
import { unregisterDevice } from '../services/pushService';
import { useSession } from './useSession';

export function useSignOut() {
  const session = useSession();
  return useMutation({
    mutationFn: async () => {
      // Offline the document stays, and the server drops it once the token has been retired.
      await unregisterDevice(session).catch(logFailure);
      await signOut(session);
    },
  });
}
