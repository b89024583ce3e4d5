import type { Case } from '@meguri/domain/moderation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { titleOf } from '../ModerationTransform';
import { CopyPicture } from './CopyPicture';
import { Entry } from './Entry';

export function CaseRow({ reported }: { reported: Case }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, copy, reasons, reportCount, since } = reported;
  const count = t('moderation.reports', { count: reportCount });
  return (
    <Entry>
      <Touchable
        role="link"
        label={titleOf(copy)}
        accessibilityHint={count}
        onPress={() => navigation.push('ModerationCase', { caseId: id })}
        style={styles.row}
      >
        <CopyPicture copy={copy} width={52} />
        <View style={styles.about}>
          <View style={layout.wrap}>
            <Badge label={t(`moderation.kinds.${copy.kind}`)} />
            <Badge color="points" label={count} />
            <Text variant="tag" color="secondary">
              {t('common.date', { date: new Date(since) })}
            </Text>
          </View>
          <Text variant="strong" numberOfLines={2}>
            {titleOf(copy)}
          </Text>
          <Text variant="note" numberOfLines={2}>
            {reasons.map(reason => t(`safety.reasons.${reason}`)).join(' · ')}
          </Text>
        </View>
      </Touchable>
    </Entry>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  about: { flex: 1, gap: space.xs },
});
