import { throttle } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useChangeDeviceValue, type DeviceValue } from './useDeviceValue';

const MAX_BOOKMARKS = 200;
const SAVE_EVERY_MS = 500;

/** Keeps a reader's bookmark first in a bounded list on the device. Pass a memoised one. */
export function useSaveBookmark<Bookmark extends { workId: string }>(
  list: DeviceValue<Bookmark[]>,
  bookmark: Bookmark,
): void {
  const change = useChangeDeviceValue(list);
  const save = useMemo(
    () =>
      throttle((latest: Bookmark) => {
        change(all =>
          [latest, ...all.filter(other => other.workId !== latest.workId)].slice(0, MAX_BOOKMARKS),
        );
      }, SAVE_EVERY_MS),
    [change],
  );
  useEffect(() => save(bookmark), [bookmark, save]);
  useEffect(() => {
    const appState = AppState.addEventListener('change', save.flush);
    return () => {
      appState.remove();
      save.flush();
    };
  }, [save]);
}
