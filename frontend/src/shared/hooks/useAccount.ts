import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Session } from '../ports/Ports';
import { fetchAccount, watchAccount } from '../services/accountService';
import { logFailure } from '../services/notices';
import { useSession } from './useSession';

function accountQuery(session: Session) {
  return queryOptions({ queryKey: ['account'], queryFn: () => fetchAccount(session) });
}

/** Role, balance and suspension, live. */
export function useAccount() {
  const session = useSession();
  const client = useQueryClient();
  useEffect(
    () =>
      watchAccount(session, {
        onChange: account => client.setQueryData(accountQuery(session).queryKey, account),
        onError: logFailure,
      }),
    [client, session],
  );
  return useQuery(accountQuery(session));
}
