import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { DraftPage } from '../drafts/draft';
import { PagePicture } from './PagePicture';

interface Props {
  page: DraftPage;
  number: number;
  isMarked: boolean;
}

export const PageTile = memo(function Tile({ page, number, isMarked }: Props) {
  return (
    <View style={[styles.tile, isMarked && styles.marked]}>
      <PagePicture page={page} style={layout.fill} />
      <Text variant="tag" color="title" style={styles.number}>
        {number}
      </Text>
    </View>
  );
});

interface GridProps {
  pages: DraftPage[];
  children: (page: DraftPage, index: number) => ReactNode;
}

export function TileGrid({ pages, children }: GridProps) {
  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <View key={page.id} style={styles.cell}>
          {children(page, index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { width: '25%', gap: space.xs, padding: space.xs },
  tile: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.tag,
    backgroundColor: colors.inset,
  },
  marked: { borderWidth: 2, borderColor: colors.error },
  number: {
    position: 'absolute',
    paddingHorizontal: 6,
    borderBottomRightRadius: radius.tag,
    backgroundColor: colors.scrim,
  },
});
