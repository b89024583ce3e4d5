import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { colors, sizes } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { useOpenPurchases } from '../useBooks';

export function OpenPurchases() {
  const { t } = useTranslation();
  const { pending, settlement } = useOpenPurchases();
  return (
    <>
      {settlement.data?.hasUnconfirmed && (
        <Section heading={t('points.unconfirmed')}>
          <Text>{t('failures.storeUnreachable')}</Text>
          <Button
            variant="outlined"
            label={t('common.retry')}
            isBusy={settlement.isFetching}
            onPress={() => void settlement.refetch()}
          />
        </Section>
      )}
      {pending.length > 0 && (
        <Section heading={t('points.pending.heading')}>
          {pending.map(({ id, points, createdAt }) => (
            <View key={id} style={layout.row}>
              <Hourglass size={sizes.smallIcon} color={colors.secondary} />
              <Text variant="strong" style={layout.fill}>
                {t('common.points', { value: points })}
              </Text>
              <Text variant="note">{t('common.date', { date: new Date(createdAt) })}</Text>
            </View>
          ))}
          <Text variant="note">{t('points.pending.note')}</Text>
        </Section>
      )}
    </>
  );
}
