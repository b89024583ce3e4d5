import type { Account } from '@meguri/domain/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space, type ColorName } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  price: number;
  account: Account | undefined;
}

interface FigureProps {
  label: string;
  points: number;
  color?: ColorName;
}

export function UnlockFigures({ price, account }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[layout.stack, styles.figures]}>
      <Figure label={t('points.unlock.price')} points={price} color="points" />
      {account && <Figure label={t('points.balance')} points={account.pointBalance} />}
    </View>
  );
}

function Figure({ label, points, color }: FigureProps) {
  const { t } = useTranslation();
  return (
    <View accessible style={layout.row}>
      <Text style={layout.fill}>{label}</Text>
      <Text variant="strong" color={color}>
        {t('common.points', { value: points })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.page },
});
