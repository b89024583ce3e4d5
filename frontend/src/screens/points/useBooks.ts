import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAccount } from '../../shared/hooks/useAccount';
import { pagedQuery, usePaged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { bookKeys, refreshBooks } from '../../shared/services/pointCache';
import { fetchHistory, fetchPendingPurchases } from './PointsService';
import { settlementQuery } from './settlementQuery';

export function useBooks() {
  const session = useSession();
  const client = useQueryClient();
  const account = useAccount();
  const history = usePaged({
    ...pagedQuery(bookKeys.history, cursor => fetchHistory(session, cursor)),
    staleTime: 0,
  });

  // A sale or a refund shows first in the watched balance.
  const net = account.data && account.data.pointBalance - account.data.debt;
  const lastNet = useRef(net);
  useEffect(() => {
    if (lastNet.current !== undefined && lastNet.current !== net) {
      refreshBooks(client);
    }
    lastNet.current = net;
  }, [client, net]);

  return { account, history };
}

/** Purchases that wait for their payment, or for the server to reach the store. */
export function useOpenPurchases() {
  const session = useSession();
  const { data: pending = [] } = useQuery({
    queryKey: bookKeys.pendingPurchases,
    queryFn: () => fetchPendingPurchases(session),
    staleTime: 0,
  });
  return { pending, settlement: useQuery(settlementQuery(session)) };
}
