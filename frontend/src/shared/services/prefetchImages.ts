import { Image } from 'react-native';
import type { Ports } from '../ports/Ports';

/** A picture that fails here is simply asked for again when it is shown. */
export function prefetchImages({ mediaStore }: Ports, blobPaths: string[]): void {
  if (mediaStore) {
    void Promise.allSettled(blobPaths.map(path => Image.prefetch(mediaStore.getUrl(path))));
  }
}
