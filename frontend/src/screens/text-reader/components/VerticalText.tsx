import { useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { setColumns, type Column } from '../../../shared/components/prose/layout/columns';
import { TapArea } from '../../../shared/components/reader/TapArea';
import { ReaderEnd } from '../../../shared/components/ReaderEnd';
import { useFrame } from '../../../shared/hooks/useFrame';
import { openAt, paginate } from '../PageTransform';
import { useLines, type Stretch } from '../useLines';
import { Awaited } from './Awaited';
import { PageTurner } from './PageTurner';
import { pageGridOf, VerticalPage } from './VerticalPage';
import type { TextViewProps } from './viewProps';

const PAGES_AHEAD = 3;

/** A text as pages of columns, turned from right to left. */
export function VerticalText(props: TextViewProps) {
  const { work, book, type } = props;
  const [start] = useState(props.initialPosition);
  const { measure } = pageGridOf(useFrame(), type);
  const { stretch, awaited } = useLines({ work, book, start, measure, setLines: setColumns });

  return awaited ? <Awaited query={awaited} /> : <Pages {...props} stretch={stretch} />;
}

function Pages({ stretch, ...props }: TextViewProps & { stretch: Stretch<Column> }) {
  const { work, book, type, paper, initialPosition, onMove, onToggleControls } = props;
  const { lines: columns, earlier, later, approach } = stretch;
  const { columnsPerPage } = pageGridOf(useFrame(), type);
  const [hasEarlier, hasLater] = [earlier !== undefined, later !== undefined];

  const [{ origin, firstShown }] = useState(() =>
    openAt(columns, book, initialPosition, columnsPerPage),
  );
  const pages = useMemo(
    () => paginate(columns, { origin, columnsPerPage, hasEarlier, hasLater }),
    [columns, columnsPerPage, hasEarlier, hasLater, origin],
  );
  const first = pages[0]?.number ?? 0;
  const last = first + pages.length - 1;
  const [turnedTo, setTurnedTo] = useState<number | null>(null);
  const shown = turnedTo ?? firstShown;

  const position = shown > last && !hasLater ? book.length : pages[shown - first]?.start;
  useEffect(() => {
    if (turnedTo !== null && position !== undefined) {
      onMove(position);
    }
  }, [onMove, position, turnedTo]);

  useEffect(() => {
    if (last - shown < PAGES_AHEAD) {
      approach(columns.at(-1)?.start ?? origin);
    }
    if (shown - first < PAGES_AHEAD) {
      approach(columns[0]?.start ?? origin);
    }
  }, [approach, columns, first, last, origin, shown]);

  const renderPage = (number: number) => {
    const page = pages[number - first];
    if (page) {
      return <VerticalPage page={page} book={book} title={work.title} type={type} paper={paper} />;
    }
    const awaited = number < first ? earlier : later;
    return (
      <ScrollView contentContainerStyle={styles.insert}>
        <TapArea onPress={onToggleControls} style={styles.insert}>
          {awaited ? <Awaited query={awaited} /> : <ReaderEnd work={work} />}
        </TapArea>
      </ScrollView>
    );
  };

  return (
    <PageTurner
      page={shown}
      first={hasEarlier ? first - 1 : first}
      last={last + 1}
      renderPage={renderPage}
      takesTaps={shown >= first && shown <= last}
      onTurn={setTurnedTo}
      onTapMiddle={onToggleControls}
    />
  );
}

const styles = StyleSheet.create({
  insert: { flexGrow: 1, justifyContent: 'center' },
});
