import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../shared/hooks/useSession';
import { showNotice } from '../../shared/services/notices';
import { refreshBooks } from '../../shared/services/pointCache';
import { buyPack, fetchOffers, type Offer, type Outcome } from './PurchaseService';
import { settlementQuery } from './settlementQuery';

const GOOD_OUTCOMES: Outcome[] = ['paid', 'pending'];

export function useShop() {
  const { t } = useTranslation();
  const session = useSession();
  const client = useQueryClient();
  const hasBilling = session.billing !== null;

  const offers = useQuery({
    queryKey: ['offers'],
    queryFn: () => fetchOffers(session),
    enabled: hasBilling,
  });
  const purchase = useMutation({
    mutationFn: (offer: Offer) => buyPack(session, offer),
    onSuccess: (outcome, { points }) => {
      if (outcome === 'cancelled') {
        return;
      }
      const tone = GOOD_OUTCOMES.includes(outcome) ? 'success' : 'danger';
      showNotice(t(`points.outcomes.${outcome}`, { points }), tone);
      refreshBooks(client);
      if (outcome === 'unconfirmed') {
        void client.invalidateQueries(settlementQuery(session));
      }
    },
  });
  return { offers, purchase, isClosed: !hasBilling || offers.data?.length === 0 };
}
