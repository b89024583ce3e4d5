import type { Work } from '@meguri/domain/work';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOpenWork } from '../hooks/useOpenWork';
import { useSensitiveCover } from '../hooks/useSensitiveCover';
import { colors, radius, space, typography } from '../theme';
import { LikeTab } from './LikeButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WorkBadges } from './WorkBadges';
import { WorkCover } from './WorkCover';

interface Props {
  work: Work;
  width: number;
}

const TITLE_LINES = 2;

export const WorkCard = memo(function Card({ work, width }: Props) {
  const { fontScale } = useWindowDimensions();
  const { isCovered, reveal } = useSensitiveCover(work);
  const open = useOpenWork(work);
  const minHeight = TITLE_LINES * typography.cardTitle.lineHeight * fontScale;

  return (
    <View testID="work-card" style={[styles.card, { width }]}>
      <Touchable role="link" label={work.title} {...(isCovered ? { onPress: reveal } : open)}>
        <WorkCover work={work} width={width} isCovered={isCovered} />
        <View style={styles.caption}>
          <Text variant="cardTitle" numberOfLines={TITLE_LINES} style={{ minHeight }}>
            {work.title}
          </Text>
          <WorkBadges work={work} />
        </View>
      </Touchable>
      {work.status === 'published' && <LikeTab work={work} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    margin: space.md / 2,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  caption: { gap: space.xs, padding: space.sm },
});
