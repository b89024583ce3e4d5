import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../shared/hooks/useSession';
import { settlementQuery } from './settlementQuery';

/** Settles purchases on whatever screen: at launch, on returning, and when the store has news. */
export function usePurchaseUpdates(): void {
  const session = useSession();
  const { billing } = session;
  const { refetch } = useQuery(settlementQuery(session));

  useEffect(() => {
    if (!billing) {
      return undefined;
    }
    const stopListening = billing.onUpdate(() => void refetch());
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void refetch();
      }
    });
    return () => {
      stopListening();
      appState.remove();
    };
  }, [billing, refetch]);
}
