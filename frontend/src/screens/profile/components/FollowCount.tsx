import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFollowCount } from '../../../shared/hooks/useFollow';
import type { Circle } from '../../../shared/services/followService';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

export function FollowCount({ uid, side }: Circle) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useFollowCount({ uid, side });
  const number = count === undefined ? '–' : t('common.number', { value: count });
  const unit = t(`profile.${side}.unit`, { count: count ?? 0 });

  return (
    <Touchable
      role="link"
      label={`${number} ${unit}`}
      onPress={() => navigation.push('Follows', { uid, side })}
      style={[layout.row, styles.count]}
    >
      <Text variant="strong">{number}</Text>
      <Text variant="note">{unit}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  count: { gap: space.xs },
});
