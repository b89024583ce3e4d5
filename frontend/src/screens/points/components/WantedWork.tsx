import { shortfallOf, type Account } from '@meguri/domain/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useWork } from '../../../shared/hooks/useWork';
import { colors, space } from '../../../shared/theme';

interface Props {
  workId: string;
  account: Account;
}

/** The work that the balance was too low for, and the way back to it. */
export function WantedWork({ workId, account }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: work } = useWork(workId);
  if (!work) {
    return null;
  }

  const shortfall = shortfallOf(account, work.pointPrice);
  const isShort = shortfall > 0;
  return (
    <View style={styles.wanted}>
      <View>
        <Text variant="strong" numberOfLines={2}>
          {work.title}
        </Text>
        <Text variant="note" color={isShort ? 'secondary' : 'success'}>
          {isShort ? t('points.wanted.short', { count: shortfall }) : t('points.wanted.enough')}
        </Text>
      </View>
      <Button
        variant={isShort ? 'outlined' : 'filled'}
        label={t('points.wanted.back')}
        onPress={() => navigation.popTo('Work', { workId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wanted: { gap: space.md, paddingTop: space.lg, borderTopWidth: 1, borderColor: colors.inset },
});
