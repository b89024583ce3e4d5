import { queryOptions, useMutation, useQueryClient } from '@tanstack/react-query';
import type { Session } from '../ports/Ports';
import { ON_DEVICE } from './useDeviceValue';
import { useSession } from './useSession';

/** The data is null where no push adapter is supplied. */
export function pushPermissionQuery({ push }: Session) {
  return queryOptions({
    ...ON_DEVICE,
    queryKey: ['pushPermission'],
    queryFn: () => push?.getPermission() ?? null,
  });
}

/** Puts the system's question, unless it has been answered. */
export function useAskForPush() {
  const session = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      if ((await session.push?.getPermission()) === 'undecided') {
        await session.push?.requestPermission();
        await client.invalidateQueries(pushPermissionQuery(session));
      }
    },
  });
}
