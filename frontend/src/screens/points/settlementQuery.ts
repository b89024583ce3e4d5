import { queryOptions } from '@tanstack/react-query';
import type { Session } from '../../shared/ports/Ports';
import { refreshBooks } from '../../shared/services/pointCache';
import { settleUnfinished } from './PurchaseService';

const TRY_AGAIN_MS = 30_000;

/**
 * What became of the store's unfinished purchases. Settling is safe to repeat, so it is a query:
 * it runs at launch, waits while offline, and runs again when the connection is back.
 */
export function settlementQuery(session: Session) {
  return queryOptions({
    queryKey: ['settlement'],
    queryFn: async ({ client }) => {
      const outcomes = await settleUnfinished(session);
      if (outcomes.length > 0) {
        refreshBooks(client);
      }
      return { hasUnconfirmed: outcomes.includes('unconfirmed') };
    },
    enabled: session.billing !== null,
    refetchInterval: ({ state }) =>
      (state.error ?? state.data?.hasUnconfirmed) ? TRY_AGAIN_MS : false,
    meta: { isTransient: true },
  });
}
