import type { Genre } from '@meguri/domain/genre';
import type { Work } from '@meguri/domain/work';
import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePaged, type Paged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import { showFailure } from '../../shared/services/notices';
import type { Draw, FeedFilter } from './FeedTransform';
import { setQuery } from './setQuery';

/** A launch this long after the last draw is a new visit, and gets a new set. */
const VISIT_MS = 30 * 60_000;

function newDraw(filter: FeedFilter, notFirstId: string | null): Draw {
  return { ...filter, start: Math.random(), notFirstId, drawnAtMs: Date.now() };
}

/** Lives in the query cache, so that it is saved on the device together with the set it names. */
function drawsQuery(first: Draw) {
  return queryOptions<{ current: Draw; previous: Draw | null }>({
    queryKey: ['draws', first.tag],
    queryFn: skipToken,
    initialData: { current: first, previous: null },
    // A tag's feed is drawn anew on each visit.
    ...(first.tag !== null && { gcTime: 0, meta: { isTransient: true } }),
  });
}

/** The random feed of everything, or of one tag. */
export function useFeed(tag: string | null) {
  const session = useSession();
  const client = useQueryClient();
  const [first] = useState(() => newDraw({ genre: null, tag }, null));
  const draws = drawsQuery(first);
  const { current = first, previous = null } = useQuery(draws).data ?? {};
  const set = usePaged(setQuery(session, client, current));

  // The set on screen stays until the next has arrived, so a failed shuffle loses nothing.
  const change = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (draw: Draw) =>
      client.infiniteQuery({ ...setQuery(session, client, draw), networkMode: 'always' }),
  });

  function show(draw: Draw, undoTo: Draw | null, onError?: (error: unknown) => void) {
    const onSuccess = () =>
      client.setQueryData(draws.queryKey, { current: draw, previous: undoTo });
    return Promise.allSettled([change.mutateAsync(draw, { onSuccess, onError })]);
  }

  const nextDraw = (genre: Genre | null) => newDraw({ genre, tag }, set.items?.[0]?.id ?? null);
  const shuffle = (genre: Genre | null) => show(nextDraw(genre), current, showFailure);

  const greetVisitor = useEffectEvent(() => {
    if (Date.now() - current.drawnAtMs > VISIT_MS) {
      void show(nextDraw(null), current);
    }
  });
  useEffect(() => greetVisitor(), []);

  const genre = change.isPending ? change.variables.genre : current.genre;
  const list: Paged<Work> = { ...set, refresh: () => shuffle(genre) };
  return {
    list,
    genre,
    setKey: current.start,
    isShuffling: change.isPending,
    shuffle: () => void shuffle(genre),
    chooseGenre: (chosen: Genre | null) => void shuffle(chosen),
    undo: previous && (() => void show(previous, null, showFailure)),
  };
}

export type Feed = ReturnType<typeof useFeed>;
