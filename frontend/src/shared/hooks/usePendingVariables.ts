import { useMutationState, type MutationKey } from '@tanstack/react-query';

/** What each unfinished mutation with this key was called with, oldest first. */
export function usePendingVariables<Variables>(mutationKey: MutationKey): Variables[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as Variables,
  });
}
