import type { LedgerEntry } from '@meguri/domain/points';
import type { LucideIcon } from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { colors, sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  entry: LedgerEntry;
}

const ICONS: Record<LedgerEntry['reason'], LucideIcon> = {
  purchase: ShoppingBag,
  refund: Undo2,
  unlock_spend: LockOpen,
  unlock_earn: HandCoins,
};

export function HistoryRow({ entry: { reason, delta, title, refId, createdAt } }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const Icon = ICONS[reason];
  const what = t(`points.history.reasons.${reason}`);
  const date = t('common.date', { date: new Date(createdAt) });
  const amount = (delta > 0 ? '+' : '−') + t('common.points', { value: Math.abs(delta) });

  const content = (
    <View style={[layout.row, styles.row]}>
      <Icon size={sizes.icon} color={colors.secondary} />
      <View style={layout.fill}>
        <Text color="title" numberOfLines={2}>
          {title ?? what}
        </Text>
        <Text variant="note">{title === null ? date : `${what} · ${date}`}</Text>
      </View>
      <Text variant="strong" color={delta > 0 ? 'success' : 'body'}>
        {amount}
      </Text>
    </View>
  );
  return title === null ? (
    content
  ) : (
    <Touchable
      role="link"
      label={`${what}: ${title}, ${amount}`}
      accessibilityHint={date}
      onPress={() => navigation.push('Work', { workId: refId })}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.inset,
  },
});
