import { clamp, range } from 'es-toolkit';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScrollPosition } from '../../hooks/useScrollPosition';

interface Props {
  count: number;
  index: number;
  onIndexChange: (index: number) => void;
  width: number;
  /** The first page is the rightmost. */
  isMirrored: boolean;
  isLocked?: boolean;
  renderPage: (index: number) => ReactNode;
}

/** Pages side by side on the platform's own scrolling. Only one and its neighbours are mounted. */
export function Pager({
  count,
  index,
  onIndexChange,
  width,
  isMirrored,
  isLocked = false,
  renderPage,
}: Props) {
  // The page that was turned to is painted before its further neighbour is mounted.
  const settledIndex = useDeferredValue(index);
  const mirror = (slot: number) => (isMirrored ? count - 1 - slot : slot);
  const { scrollProps, noteScrolled, jump } = useScrollPosition('x', mirror(index) * width);
  useEffect(() => {
    // Locked in mid-swipe, it would stay between two pages.
    if (isLocked) {
      jump();
    }
  }, [isLocked, jump]);

  return (
    <ScrollView
      {...scrollProps}
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={!isLocked && count > 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const slot = clamp(Math.round(contentOffset.x / width), 0, count - 1);
        if (layoutMeasurement.width > 0 && noteScrolled(slot * width)) {
          onIndexChange(mirror(slot));
        }
      }}
      style={{ width }}
      contentContainerStyle={[{ width: count * width }, isMirrored && styles.mirrored]}
    >
      {range(count).map(page => (
        <View key={page} style={[styles.page, { width }]}>
          {(page === index || Math.abs(page - settledIndex) <= 1) && renderPage(page)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'row-reverse' },
  page: { height: '100%', overflow: 'hidden' },
});
