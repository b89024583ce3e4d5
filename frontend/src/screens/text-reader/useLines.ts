import type { Work } from '@meguri/domain/work';
import type { UseQueryResult } from '@tanstack/react-query';
import { useQueryClient } from '@tanstack/react-query';
import { memoize, range } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { chunkQuery } from '../../shared/hooks/useWorkContent';
import { chunkAt, chunksNear, type Book } from './BookTransform';
import { useChunks } from './useChunks';

/** The unbroken stretch of a text that has been fetched and laid out. */
export interface Stretch<Line> {
  lines: Line[];
  /** What the text before or after it waits for. Undefined at the ends of the work. */
  earlier: UseQueryResult | undefined;
  later: UseQueryResult | undefined;
  /** Widens the stretch to take in what is near a position. */
  approach: (position: number) => void;
}

interface Options<Line> {
  work: Work;
  book: Book;
  start: number;
  measure: number;
  setLines: (source: string, measure: number, sourceStart: number) => Line[];
}

/** Lays out the text round `start`, each chunk once. `awaited` is set until it can be shown. */
export function useLines<Line>({ work, book, start, measure, setLines }: Options<Line>) {
  const session = useSession();
  const client = useQueryClient();
  const [orders, setOrders] = useState(() => chunksNear(book, start));
  const chunks = useChunks(work, orders);
  const queryOf = (order: number) => chunks[orders.indexOf(order)];
  const isHere = (order: number) => queryOf(order)?.data !== undefined;

  const home = chunkAt(book, start);
  const reach = (order: number, step: number): number =>
    isHere(order + step) ? reach(order + step, step) : order;
  const [first, last] = [reach(home, -1), reach(home, 1)];

  // Text that arrived above the start while the view was still finding it would push it away.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && isHere(home) && !queryOf(first - 1)?.isFetching) {
    setIsReady(true);
  }

  const { id, revision } = work;
  const linesOf = useMemo(
    () =>
      memoize((order: number) => {
        const source = client.getQueryData(chunkQuery(session, { id, revision }, order).queryKey);
        return setLines(source ?? '', measure, book.chunkStarts[order] ?? 0);
      }),
    [book, client, id, measure, revision, session, setLines],
  );
  const lines = useMemo(
    () => (isReady ? range(first, last + 1).flatMap(order => linesOf(order)) : []),
    [first, isReady, last, linesOf],
  );

  const approach = useCallback(
    (position: number) =>
      setOrders(current => {
        const all = [...current, ...chunksNear(book, position)];
        const widened = range(Math.min(...all), Math.max(...all) + 1);
        return widened.length > current.length ? widened : current;
      }),
    [book],
  );

  const hasEarlier = first > chunkAt(book, 0);
  const hasLater = last < chunkAt(book, book.length);
  const stretch: Stretch<Line> = {
    lines,
    earlier: hasEarlier ? (queryOf(first - 1) ?? queryOf(first)) : undefined,
    later: hasLater ? (queryOf(last + 1) ?? queryOf(last)) : undefined,
    approach,
  };
  return { stretch, awaited: isReady ? undefined : queryOf(home) };
}
