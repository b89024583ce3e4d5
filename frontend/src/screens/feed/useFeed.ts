import type { Genre } from '@meguri/domain/genre';
import type { Work } from '@meguri/domain/work';
import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { usePaged, type Paged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { showFailure } from '../../shared/services/notices';
import type { Draw, FeedFilter } from './FeedTransform';
import { dropOtherSets, setQuery } from './setQuery';
import { useReadAhead } from './useReadAhead';

/** A launch this long after the last draw is a new visit, and gets a new set. */
const VISIT_MS = 30 * 60_000;

function newDraw({ genre, tag }: FeedFilter, notFirstId: string | null): Draw {
  return { genre, tag, start: Math.random(), notFirstId };
}

interface Draws {
  current: Draw;
  previous: Draw | null;
  shownAtMs: number;
}

/** Lives in the query cache, so that it is saved on the device together with the set it names. */
function drawsQuery(first: Draws) {
  const { tag, start } = first.current;
  return queryOptions<Draws>({
    queryKey: ['draws', tag],
    queryFn: skipToken,
    initialData: first,
    // A tag's feed is drawn anew on each visit, also while an earlier one lies lower in the stack.
    ...(tag !== null && {
      queryKey: ['draws', tag, start],
      gcTime: 0,
      meta: { isTransient: true },
    }),
  });
}

/** The random feed of everything, or of one tag. */
export function useFeed(tag: string | null) {
  const session = useSession();
  const client = useQueryClient();
  const [first] = useState<Draws>(() => ({
    current: newDraw({ genre: null, tag }, null),
    previous: null,
    shownAtMs: Date.now(),
  }));
  const draws = drawsQuery(first);
  const { current, previous, shownAtMs } = useQuery(draws).data ?? first;
  const set = usePaged(setQuery(session, client, current));

  const firstId = set.items?.[0]?.id ?? null;
  const upcoming = useMemo(() => newDraw(current, firstId), [current, firstId]);
  useReadAhead(set, upcoming);
  useEffect(
    () => dropOtherSets(client, tag, [previous, current, upcoming]),
    [client, current, previous, tag, upcoming],
  );

  // The set on screen stays until the next has arrived, so a failed shuffle loses nothing.
  const arrival = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (draw: Draw) =>
      client.infiniteQuery({ ...setQuery(session, client, draw), networkMode: 'always' }),
  });

  async function show(draw: Draw, undoTo: Draw | null, onError?: (error: unknown) => void) {
    function onSuccess(): void {
      client.setQueryData(draws.queryKey, {
        current: draw,
        previous: undoTo,
        shownAtMs: Date.now(),
      });
    }
    if (client.getQueryData(setQuery(session, client, draw).queryKey) && !arrival.isPending) {
      onSuccess();
    } else {
      await Promise.allSettled([arrival.mutateAsync(draw, { onSuccess, onError })]);
    }
  }

  const drawOf = (genre: Genre | null) =>
    genre === upcoming.genre ? upcoming : newDraw({ genre, tag }, firstId);
  const shuffle = (genre: Genre | null) => show(drawOf(genre), current, showFailure);

  const greetVisitor = useEffectEvent(() => {
    if (Date.now() - shownAtMs > VISIT_MS) {
      void show(drawOf(null), current);
    }
  });
  useEffect(() => greetVisitor(), []);

  const genre = arrival.isPending ? arrival.variables.genre : current.genre;
  const list: Paged<Work> = { ...set, refresh: () => shuffle(genre) };
  return {
    list,
    genre,
    setKey: current.start,
    isShuffling: arrival.isPending,
    shuffle: () => void shuffle(genre),
    chooseGenre: (chosen: Genre | null) => void shuffle(chosen),
    undo: previous && (() => void show(previous, null, showFailure)),
  };
}

export type Feed = ReturnType<typeof useFeed>;
