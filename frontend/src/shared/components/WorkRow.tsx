import type { Work } from '@meguri/domain/work';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenWork } from '../hooks/useOpenWork';
import { useSensitiveCover } from '../hooks/useSensitiveCover';
import { radius, space } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WorkBadges } from './WorkBadges';
import { WorkCover } from './WorkCover';

interface Props {
  work: Work;
  /** Stands above the title: "Next", "Part 3". */
  overline?: string;
  /** Opens the work unless given. */
  onPress?: () => void;
  /** An action, at the right. */
  children?: ReactNode;
}

export const ROW_COVER_WIDTH = 48;

export function WorkRow({ work, overline, onPress, children }: Props) {
  const { isCovered } = useSensitiveCover(work);
  const open = useOpenWork(work);
  return (
    <View style={layout.row}>
      <Touchable
        role={onPress ? 'button' : 'link'}
        label={overline ? `${overline}: ${work.title}` : work.title}
        {...(onPress ? { onPress } : open)}
        style={[layout.row, styles.row]}
      >
        <View aria-hidden style={styles.cover}>
          <WorkCover work={work} width={ROW_COVER_WIDTH} isCovered={isCovered} />
        </View>
        <View style={styles.about}>
          {overline ? (
            <Text variant="tag" color="accentText">
              {overline}
            </Text>
          ) : null}
          <Text variant="strong" numberOfLines={2}>
            {work.title}
          </Text>
          <WorkBadges work={work} />
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, gap: space.md, paddingVertical: space.sm },
  cover: { overflow: 'hidden', borderRadius: radius.tag },
  about: { flex: 1, gap: 2 },
});
