import { useTranslation } from 'react-i18next';
import { Pending } from '../../../shared/components/Pending';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useShop } from '../useShop';
import { PackRow } from './PackRow';

export function Packs() {
  const { t } = useTranslation();
  return (
    <Section heading={t('points.packs.heading')}>
      <Offers />
    </Section>
  );
}

function Offers() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { offers, purchase, isClosed } = useShop();

  if (isClosed) {
    return <Text>{t('points.packs.unavailable')}</Text>;
  }
  if (!offers.data) {
    return <Pending query={offers} />;
  }
  return (
    <>
      {offers.data.map(offer => (
        <PackRow
          key={offer.packId}
          offer={offer}
          isBusy={purchase.isPending && purchase.variables.packId === offer.packId}
          disabled={purchase.isPending || !isOnline}
          onBuy={() => purchase.mutate(offer)}
        />
      ))}
      <Text variant="note">{t(isOnline ? 'points.packs.note' : 'failures.offline')}</Text>
    </>
  );
}
