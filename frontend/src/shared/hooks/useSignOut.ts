import { useMutation } from '@tanstack/react-query';
import { signOut } from '../services/authService';
import { useSession } from './useSession';

export function useSignOut() {
  const session = useSession();
  return useMutation({ mutationFn: () => signOut(session) });
}
