import { PAGE_DIRECTIONS } from '@meguri/domain/genre';
import type { Work } from '@meguri/domain/work';
import { throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { useChangeDeviceValue, type DeviceValue } from '../../shared/hooks/useDeviceValue';
import type { Place } from './ImageReaderTransform';

const MAX_BOOKMARKS = 200;
const SAVE_EVERY_MS = 500;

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

/** The place and the direction of a reading, saved as they change. */
export function useBookmark(work: Work, saved: Bookmark | undefined, start: Place) {
  const [place, setPlace] = useState(start);
  const [chosen, setDirection] = useState(saved?.direction ?? null);

  const change = useChangeDeviceValue(BOOKMARKS);
  const save = useMemo(
    () =>
      throttle((latest: Bookmark) => {
        change(all =>
          [latest, ...all.filter(other => other.workId !== latest.workId)].slice(0, MAX_BOOKMARKS),
        );
      }, SAVE_EVERY_MS),
    [change],
  );
  useEffect(
    () => save({ workId: work.id, ...place, direction: chosen }),
    [chosen, place, save, work.id],
  );
  useEffect(() => {
    const appState = AppState.addEventListener('change', save.flush);
    return () => {
      appState.remove();
      save.flush();
    };
  }, [save]);

  const creators = PAGE_DIRECTIONS.find(direction => direction === work.direction) ?? 'ltr';
  return { place, setPlace, direction: chosen ?? creators, setDirection };
}
