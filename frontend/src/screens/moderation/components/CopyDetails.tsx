import type { Copy } from '@meguri/domain/report';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { titleOf } from '../ModerationTransform';
import { CopyPicture } from './CopyPicture';

function describe(copy: Copy, t: TFunction): { labels: string[]; texts: string[] } {
  switch (copy.kind) {
    case 'work':
      return {
        labels: compact([
          t(`genres.${copy.genre}`),
          copy.sensitive && t('work.sensitive'),
          copy.madeWithAi && t('work.madeWithAi'),
        ]),
        texts: [copy.caption, copy.tags.map(tag => `#${tag}`).join(' ')],
      };
    case 'job':
      return {
        labels: [t(`genres.${copy.genre}`), t('common.yen', { value: copy.budgetYen })],
        texts: [copy.description],
      };
    case 'user':
      return { labels: [t('moderation.kinds.user')], texts: [`@${copy.handle}`, copy.bio] };
  }
}

export function CopyDetails({ copy }: { copy: Copy }) {
  const { t } = useTranslation();
  const { labels, texts } = describe(copy, t);
  return (
    <>
      <View style={styles.head}>
        <CopyPicture copy={copy} width={80} />
        <View style={[layout.fill, layout.stack]}>
          <Text variant="strong">{titleOf(copy)}</Text>
          <View style={layout.wrap}>
            {labels.map(label => (
              <Badge key={label} label={label} />
            ))}
          </View>
        </View>
      </View>
      {compact(texts).map((text, index) => (
        <Text key={index}>{text}</Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
