import { isTextGenre } from '@meguri/domain/genre';
import type { Work } from '@meguri/domain/work';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { LikeButton } from '../../../shared/components/LikeButton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { WorkBadges } from '../../../shared/components/WorkBadges';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { readingMinutes } from '../WorkTransform';

export function WorkHeading({ work }: { work: Work }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const length = isTextGenre(work.genre)
    ? t('work.characters', { count: work.length, minutes: readingMinutes(work) })
    : t('work.pages', { count: work.length });

  return (
    <View style={layout.stack}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {work.title}
        </Text>
        {work.status === 'published' && <LikeButton work={work} />}
      </View>
      <View style={layout.wrap}>
        <WorkBadges work={work} />
        {work.madeWithAi && <Badge label={t('work.madeWithAi')} />}
        {work.sensitive && <Badge label={t('work.sensitive')} />}
        <Text variant="note" style={layout.shrink}>
          {length} · {t('common.date', { date: new Date(work.publishedAt) })}
        </Text>
      </View>
      {work.tags.length > 0 && (
        <View style={styles.tags}>
          {work.tags.map(tag => (
            <Touchable
              key={tag}
              role="link"
              label={`#${tag}`}
              onPress={() => navigation.push('TagFeed', { tag })}
              style={styles.tag}
            >
              <Badge color="accentText" label={`#${tag}`} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  title: { flex: 1, paddingTop: space.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.sm },
  tag: { justifyContent: 'center', maxWidth: '100%' },
});
