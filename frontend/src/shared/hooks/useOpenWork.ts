import type { Work } from '@meguri/domain/work';
import { prefetchImages } from '../services/prefetchImages';
import { useAppNavigation } from './useAppNavigation';
import { useSession } from './useSession';

/** Press handlers for a card or a row. The first page starts loading as the finger comes down. */
export function useOpenWork(work: Work) {
  const session = useSession();
  const navigation = useAppNavigation();
  const prefetch = () => prefetchImages(session, work.cover ? [work.cover.preview.blobPath] : []);
  return {
    // Where there are pointer events, this one comes 50 ms before the press.
    onPointerDown: prefetch,
    onPressIn: prefetch,
    onPress: () => navigation.push('Work', { workId: work.id }),
  };
}
