import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { colors, sizes } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { Offer } from '../PurchaseService';

interface Props {
  offer: Offer;
  isBusy: boolean;
  disabled: boolean;
  onBuy: () => void;
}

export function PackRow({ offer: { points, price }, onBuy, ...state }: Props) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Coins size={sizes.smallIcon} color={colors.points} />
      <Text variant="strong" style={layout.fill}>
        {t('common.points', { value: points })}
      </Text>
      <Button
        {...state}
        label={t('points.packs.buy', { price })}
        onPress={onBuy}
        style={styles.buy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buy: { minWidth: 136, maxWidth: '60%' },
});
