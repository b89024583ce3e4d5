import { TEXT_DIRECTIONS } from '@meguri/domain/genre';
import { visibleText } from '@meguri/domain/text/tokens';
import type { Work } from '@meguri/domain/work';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import type { DeviceValue } from '../../shared/hooks/useDeviceValue';
import { useSaveBookmark } from '../../shared/hooks/useSaveBookmark';
import { useSession } from '../../shared/hooks/useSession';
import { chunkQuery } from '../../shared/hooks/useWorkContent';
import { chunkAt, chunksNear, type Book } from './BookTransform';
import {
  LANDMARK_CHARACTERS,
  landmarkSchema,
  toLandmark,
  type Landmark,
} from './LandmarkTransform';

const bookmarkSchema = z.object({
  workId: z.string(),
  revision: z.int(),
  position: z.int(),
  /** The chunks to ask for without waiting for the outline. */
  chunks: z.array(z.int()),
  /** By this the position is found again after an edit. */
  landmark: landmarkSchema,
  /** Null follows the creator's choice. */
  direction: z.enum(TEXT_DIRECTIONS).nullable(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

/** The first release stored the words themselves. */
const quotingBookmarkSchema = bookmarkSchema
  .omit({ landmark: true })
  .extend({ quote: z.string() })
  .transform(({ quote, ...rest }) => ({ ...rest, landmark: toLandmark(Array.from(quote)) }));

/** Where texts were left on this device, latest first. */
export const BOOKMARKS: DeviceValue<Bookmark[]> = {
  name: 'textPlaces',
  schema: z.array(bookmarkSchema.or(quotingBookmarkSchema)),
  initial: [],
};

/** Where and how a reading begins. */
export interface Opening extends Pick<Bookmark, 'position' | 'direction'> {
  book: Book;
}

/** The position and the direction of a reading, saved as they change. */
export function useBookmark(work: Work, opening: Opening) {
  const { id: workId, revision } = work;
  const { book } = opening;
  const [position, setPosition] = useState(opening.position);
  const [chosen, setDirection] = useState(opening.direction);

  // A work that was finished starts afresh.
  const kept = position < book.length ? position : 0;
  const landmark = useLandmark(work, book, kept);
  const bookmark = useMemo(() => {
    const chunks = chunksNear(book, kept);
    return { workId, revision, position: kept, chunks, landmark, direction: chosen };
  }, [book, chosen, kept, landmark, revision, workId]);
  useSaveBookmark(BOOKMARKS, bookmark);

  const direction = chosen ?? (work.direction === 'vertical' ? 'vertical' : 'horizontal');
  return { position, setPosition, direction, setDirection };
}

const toCharacters = (source: string) => Array.from(visibleText(source));

function useLandmark(work: Work, book: Book, position: number): Landmark {
  const chunk = chunkAt(book, position);
  const { data: characters } = useQuery({
    ...chunkQuery(useSession(), work, chunk),
    select: toCharacters,
    enabled: false,
  });
  const offset = position - (book.chunkStarts[chunk] ?? 0);
  return useMemo(
    () => toLandmark(characters?.slice(offset, offset + LANDMARK_CHARACTERS) ?? []),
    [characters, offset],
  );
}
