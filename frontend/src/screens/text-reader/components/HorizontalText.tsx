import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { setRows, type Row } from '../../../shared/components/prose/layout/rows';
import { TextRow } from '../../../shared/components/prose/TextRow';
import { measureOf } from '../../../shared/components/prose/type';
import { TapArea } from '../../../shared/components/reader/TapArea';
import { ReaderEnd } from '../../../shared/components/ReaderEnd';
import { useFrame } from '../../../shared/hooks/useFrame';
import { sizes, space } from '../../../shared/theme';
import { indexAt } from '../BookTransform';
import { useLines } from '../useLines';
import { Awaited } from './Awaited';
import { MarginNote } from './MarginNote';
import type { TextViewProps } from './viewProps';

/** The row at this height is the reading place, so that the top bar never hides it. */
const READING_EDGE = sizes.topBar + space.lg;
const AT_READING_EDGE = { viewOffset: -READING_EDGE };
const SCROLL_ROUNDING = 2;

/** A text as one scrolling list of rows, which grows at both ends as they come near. */
export function HorizontalText(props: TextViewProps) {
  const { work, book, type, paper, onMove, onToggleControls } = props;
  const frame = useFrame();
  const [start] = useState(props.initialPosition);
  const measure = measureOf(Math.min(frame.width - 2 * space.lg, sizes.column), type);
  const { stretch, awaited } = useLines({ work, book, start, measure, setLines: setRows });
  const { lines: rows, earlier, later, approach } = stretch;

  const list = useRef<FlashListRef<Row>>(null);
  const reached = useRef<number | null>(null);
  const startIndex = Math.max(0, indexAt(rows, start));

  const margin = (frame.width - measure * type.fontSize) / 2;
  const renderRow = useCallback(
    ({ item }: { item: Row }) => (
      <TapArea onPress={onToggleControls} style={{ paddingHorizontal: margin }}>
        <TextRow row={item} type={type} />
      </TapArea>
    ),
    [margin, onToggleControls, type],
  );

  const followScroll = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) => {
    const offset = contentOffset.y + SCROLL_ROUNDING;
    const row = list.current && rows[indexAtOffset(list.current, offset)];
    if (!row || layoutMeasurement.height === 0) {
      return;
    }
    const isAtEnd = !later && offset + layoutMeasurement.height >= contentSize.height;
    const position = isAtEnd ? book.length : row.start;
    // The list's own scroll to the start is no move, even where the end stops it short.
    const startRow = rows[startIndex];
    const isAtStart = row === startRow || (isAtEnd && row.start <= start);
    if (reached.current === null ? !isAtStart : position !== reached.current) {
      reached.current = position;
      approach(row.start);
      onMove(position);
    }
  };

  if (awaited) {
    return <Awaited query={awaited} />;
  }
  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      initialScrollIndex={start > 0 ? startIndex : undefined}
      initialScrollIndexParams={AT_READING_EDGE}
      onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
      onEndReached={() => approach(rows.at(-1)?.start ?? start)}
      onEndReachedThreshold={1}
      showsVerticalScrollIndicator={false}
      tabIndex={0}
      ListHeaderComponent={
        <TapArea onPress={onToggleControls} style={start > 0 ? styles.tallHead : styles.head}>
          {earlier ? <Awaited query={earlier} /> : <MarginNote text={work.title} paper={paper} />}
        </TapArea>
      }
      ListFooterComponent={
        later ? (
          <View style={{ minHeight: frame.height }}>
            <Awaited query={later} />
          </View>
        ) : (
          <TapArea onPress={onToggleControls} style={styles.end}>
            <ReaderEnd work={work} />
          </TapArea>
        )
      }
    />
  );
}

const keyOf = ({ kind, start }: Row) => `${kind} ${start}`;
const kindOf = ({ kind }: Row) => kind;

function indexAtOffset(list: FlashListRef<Row>, scrollOffset: number): number {
  const edge = scrollOffset + READING_EDGE - list.getFirstItemOffset();
  let index = Math.max(0, list.getFirstVisibleIndex());
  while ((list.getLayout(index + 1)?.y ?? Infinity) <= edge) {
    index += 1;
  }
  return index;
}

const styles = StyleSheet.create({
  head: { height: READING_EDGE },
  // The list holds its place when rows arrive above it, but not when its header changes height.
  tallHead: { minHeight: 420 },
  end: { paddingTop: space.xl, paddingBottom: READING_EDGE },
});
