import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { SessionContext } from '../hooks/useSession';
import type { Ports } from '../ports/Ports';
import { watchConnection } from '../services/connection';
import { logFailure } from '../services/notices';
import { createQueryClient, maintainCache, restoreCache } from '../services/queryCache';

interface Props {
  ports: Ports;
  uid: string;
  children: ReactNode;
}

/** Holds one person's server state. Key it by uid, so that the next person starts from nothing. */
export function SessionProvider({ ports, uid, children }: Props) {
  const session = useMemo(() => ({ ...ports, uid }), [ports, uid]);
  const [client] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreCache(client, uid)
      .finally(() => setIsRestored(true))
      .catch(logFailure);
    return maintainCache(client, uid);
  }, [client, uid]);
  useEffect(() => watchConnection(session), [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={client}>{isRestored && children}</QueryClientProvider>
    </SessionContext>
  );
}
