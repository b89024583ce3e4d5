import type { Work } from '@meguri/domain/work';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Badge } from './Badge';

/** The genre, and the price or why the work is not public. */
export function WorkBadges({ work }: { work: Work }) {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      <Badge label={t(`genres.${work.genre}`)} />
      {work.status !== 'published' && (
        <Badge staysWhole color="error" label={t(`work.status.${work.status}`)} />
      )}
      {work.status === 'published' && work.pointPrice > 0 && (
        <Badge staysWhole color="points" label={t('common.points', { value: work.pointPrice })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: space.xs },
});
