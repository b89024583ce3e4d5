import { PAGE_DIRECTIONS } from '@meguri/domain/genre';
import type { Size } from '@meguri/domain/imagePlan';
import type { Work } from '@meguri/domain/work';
import type { WorkPage } from '@meguri/domain/workContent';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import type { DeviceValue } from '../../shared/hooks/useDeviceValue';
import { useSaveBookmark } from '../../shared/hooks/useSaveBookmark';
import { stripWidth } from '../../shared/transforms/pageFit';
import { settledPlace, toColumn, type Place } from './ImageReaderTransform';

export type PageDirection = (typeof PAGE_DIRECTIONS)[number];

const bookmarkSchema = z.object({
  workId: z.string(),
  page: z.int(),
  within: z.number(),
  /** Null follows the creator's choice. */
  direction: z.enum(PAGE_DIRECTIONS).nullable(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

/** Where image works were left on this device, latest first. */
export const BOOKMARKS: DeviceValue<Bookmark[]> = {
  name: 'imagePlaces',
  schema: z.array(bookmarkSchema),
  initial: [],
};

/** A work's bookmark, with a strip that was left in view of its end counted as finished. */
export function findBookmark(
  bookmarks: Bookmark[],
  { work, pages, frame }: { work: Work; pages: WorkPage[]; frame: Size },
): Bookmark | undefined {
  const saved = bookmarks.find(bookmark => bookmark.workId === work.id);
  return saved && (saved.direction ?? work.direction) === 'strip'
    ? { ...saved, ...settledPlace(toColumn(pages, stripWidth(frame)), saved, frame) }
    : saved;
}

/** The place and the direction of a reading, saved as they change. */
export function useBookmark(work: Work, saved: Bookmark | undefined, start: Place) {
  const [place, setPlace] = useState(start);
  const [chosen, setDirection] = useState(saved?.direction ?? null);

  const bookmark = useMemo(
    () => ({ workId: work.id, ...place, direction: chosen }),
    [chosen, place, work.id],
  );
  useSaveBookmark(BOOKMARKS, bookmark);

  const creators = PAGE_DIRECTIONS.find(direction => direction === work.direction) ?? 'ltr';
  return { place, setPlace, direction: chosen ?? creators, setDirection };
}
