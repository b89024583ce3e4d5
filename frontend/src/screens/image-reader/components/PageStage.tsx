import type { Size } from '@meguri/domain/imagePlan';
import type { Work } from '@meguri/domain/work';
import { clamp } from 'es-toolkit';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Pager } from '../../../shared/components/reader/Pager';
import { ReaderEnd } from '../../../shared/components/ReaderEnd';
import { layout } from '../../../shared/theme/layout';
import { stepOfTap } from '../../../shared/transforms/tapZone';
import { offsetOf, placeAt, scrollRange, type Column, type Place } from '../ImageReaderTransform';
import type { PageDirection } from '../useBookmark';
import { useGlide } from '../useGlide';
import { useTaps } from '../useTaps';
import { useZoom } from '../useZoom';
import type { Point } from '../ZoomTransform';
import { PageColumn } from './PageColumn';

interface Props {
  work: Work;
  frame: Size;
  direction: PageDirection;
  /** The column that a page is in. */
  columnOf: (page: number) => Column;
  place: Place;
  onMove: Dispatch<SetStateAction<Place>>;
  onToggleControls: () => void;
}

const TAP_SCROLL = { screens: 0.75, durationMs: 250 };

/** The pages under the fingers: swipes, tap zones and zoom. */
export function PageStage({
  work,
  frame,
  direction,
  columnOf,
  place,
  onMove,
  onToggleControls,
}: Props) {
  const isStrip = direction === 'strip';
  const isMirrored = direction === 'rtl';
  const column = columnOf(place.page);
  // A strip scrolls on until the end, a screen tall, has taken its place.
  const rangeOf = (of: Column) => (isStrip ? of.height : scrollRange(of, frame));
  const offsetIn = (of: Column, at: Place) => clamp(offsetOf(of, at), 0, rangeOf(of));
  const range = rangeOf(column);
  const glide = useGlide();

  // A long page that was swiped away by mistake is found as it was left.
  const [leftAt, setLeftAt] = useState(place);
  const placeOn = (page: number) =>
    [place, leftAt].find(known => known.page === page) ?? { page, within: 0 };
  const turnTo = (page: number) => {
    glide.stop();
    setLeftAt(place);
    onMove(placeOn(clamp(page, 0, work.length)));
  };
  const scrollBy = (distance: number) => {
    if (range > 0) {
      onMove(from => placeAt(column, clamp(offsetIn(column, from) + distance, 0, range)));
    }
  };
  /** A long page is read to its end before it turns. */
  const advance = (step: number) => {
    const offset = offsetIn(column, place);
    const distance = clamp(offset + step * TAP_SCROLL.screens * frame.height, 0, range) - offset;
    if (distance * step >= 1) {
      glide.start(TAP_SCROLL.durationMs, (_part, gain) => scrollBy(distance * gain));
    } else if (!isStrip) {
      turnTo(place.page + step);
    }
  };

  const zoom = useZoom({
    frame,
    content: isStrip ? { ...frame, width: column.width } : column,
    contentKey: isStrip && place.page < work.length ? 0 : place.page,
    onScrollBy: scrollBy,
    onPullPast: side => {
      if (!isStrip) {
        turnTo(place.page + ((side === 'left') === isMirrored ? 1 : -1));
      }
    },
  });

  const stepAt = ({ x, y }: Point) => {
    if (zoom.isZoomed) {
      return 0;
    }
    return isStrip ? stepOfTap(y, frame.height, false) : stepOfTap(x, frame.width, isMirrored);
  };
  const onPress = useTaps({
    actsAtOnce: point => !isStrip && work.length > 1 && stepAt(point) !== 0,
    onTap: point => (stepAt(point) === 0 ? onToggleControls() : advance(stepAt(point))),
    onDoubleTap: zoom.toggleAt,
  });

  const renderColumn = (page: number) => {
    const isCurrent = page === place.page;
    const shown = isCurrent ? column : columnOf(page);
    return (
      <PageColumn
        column={shown}
        frame={frame}
        total={work.length}
        offset={offsetIn(shown, placeOn(page))}
        onScroll={isCurrent && range > 0 ? offset => onMove(placeAt(column, offset)) : undefined}
        isZoomed={isCurrent && zoom.isZoomed}
        onPress={onPress}
      >
        {(isStrip || page === work.length) && (
          <View style={[layout.centered, { width: frame.width, minHeight: frame.height }]}>
            <ReaderEnd work={work} />
          </View>
        )}
      </PageColumn>
    );
  };

  return (
    <GestureDetector gesture={zoom.gesture}>
      <View collapsable={false} style={[styles.window, frame]}>
        <Animated.View style={[frame, zoom.style]}>
          {isStrip ? (
            renderColumn(place.page)
          ) : (
            <Pager
              count={work.length + 1}
              index={place.page}
              onIndexChange={turnTo}
              width={frame.width}
              isMirrored={isMirrored}
              isLocked={zoom.isZoomed}
              renderPage={renderColumn}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
});
