import { difference } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { prefetchImages } from '../../shared/services/prefetchImages';

/** Fetches each file as it joins the list. */
export function usePreload(blobPaths: string[]): void {
  const session = useSession();
  const asked = useRef<string[]>([]);
  useEffect(() => {
    prefetchImages(session, difference(blobPaths, asked.current));
    asked.current = blobPaths;
  }, [blobPaths, session]);
}
