import type { Size } from '@meguri/domain/imagePlan';
import { clamp, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { Backing } from '../../../shared/components/reader/Backing';
import { PageImage } from '../../../shared/components/reader/PageImage';
import { TapArea } from '../../../shared/components/reader/TapArea';
import { usePageLabel } from '../../../shared/hooks/usePageLabel';
import { useScrollPosition } from '../../../shared/hooks/useScrollPosition';
import { layout } from '../../../shared/theme/layout';
import { tilesBetween, tilesOf, type Column } from '../ImageReaderTransform';
import { SharpTile } from './SharpTile';

interface Props {
  column: Column;
  frame: Size;
  /** The number of pages in the work. */
  total: number;
  offset: number;
  onScroll?: (offset: number) => void;
  isZoomed: boolean;
  onPress: (event: GestureResponderEvent) => void;
  /** What follows the last page. */
  children?: ReactNode;
}

const MOUNTED_SCREENS = { above: 1, below: 2 };
const REPORT_EVERY_MS = 50;
// Each file reaches under the next: a join that fell inside a pixel would show as a hairline.
const OVERLAP_PX = 0.5;

/** Draws the files of a column that are near the screen, and lets go of the others. */
export function PageColumn({
  column,
  frame,
  total,
  offset,
  onScroll,
  isZoomed,
  onPress,
  children,
}: Props) {
  const labelOf = usePageLabel(total);
  const { scrollProps, noteScrolled } = useScrollPosition('y', offset);
  const report = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, layoutMeasurement } = nativeEvent;
    const reached = clamp(contentOffset.y, 0, column.height);
    if (layoutMeasurement.height > 0 && noteScrolled(reached)) {
      onScroll?.(reached);
    }
  };

  const foot = offset + frame.height;
  const tiles = tilesBetween(
    tilesOf(column, 'view'),
    offset - MOUNTED_SCREENS.above * frame.height,
    foot + MOUNTED_SCREENS.below * frame.height,
  );
  const sharpTiles = isZoomed ? tilesBetween(tilesOf(column, 'full'), offset, foot) : [];

  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      scrollEnabled={!isZoomed}
      scrollsToTop={false}
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={REPORT_EVERY_MS}
      // While zoomed the offset is only handed down, and its late echo would pull it back.
      onScroll={isZoomed ? undefined : report}
      onScrollEndDrag={report}
      onMomentumScrollEnd={report}
      style={frame}
    >
      <TapArea onPress={onPress} style={[layout.centered, { minHeight: frame.height }]}>
        <View style={{ width: column.width, height: column.height }}>
          <View
            style={[styles.tile, { top: tiles[0]?.top, height: sumBy(tiles, tile => tile.height) }]}
          >
            <Backing />
          </View>
          {tiles.map(({ slice, page, top, height }, index) => {
            const visible = Math.min(height, frame.height);
            const overlap = index < tiles.length - 1 ? OVERLAP_PX : 0;
            return (
              <PageImage
                key={`${page.order}/${slice.blobPath}`}
                blobPath={slice.blobPath}
                label={tiles[index - 1]?.page === page ? undefined : labelOf(page)}
                visiblePart={{ top: clamp(offset - top, 0, height - visible), height: visible }}
                style={[styles.tile, { top, height: height + overlap }]}
              />
            );
          })}
          {sharpTiles.map(tile => (
            <SharpTile key={tile.top} tile={tile} width={column.width} />
          ))}
        </View>
        {children}
      </TapArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, right: 0 },
});
