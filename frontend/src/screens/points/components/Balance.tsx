import type { Account } from '@meguri/domain/account';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { colors, sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  account: Account;
  children?: ReactNode;
}

export function Balance({ account: { pointBalance, debt }, children }: Props) {
  const { t } = useTranslation();
  return (
    <Section>
      <View style={[layout.row, styles.balance]}>
        <Coins size={sizes.touch} strokeWidth={1.5} color={colors.points} />
        <View style={layout.fill}>
          <Text variant="note">{t('points.balance')}</Text>
          <Text testID="balance" aria-live="polite" variant="pageTitle" color="points">
            {t('common.points', { value: pointBalance })}
          </Text>
        </View>
      </View>
      {debt > 0 && (
        <Text variant="note" color="error">
          {t('points.debt', { points: debt })}
        </Text>
      )}
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  balance: { gap: space.lg },
});
