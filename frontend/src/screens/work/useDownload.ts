import type { Work } from '@meguri/domain/work';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '../../shared/hooks/useSession';
import { pagesQuery } from '../../shared/hooks/useWorkContent';
import { supplied } from '../../shared/ports/supplied';
import { toDownloads } from './DownloadTransform';

/** Saves one page or all. Trying again skips what is saved, and leaving stops it. */
export function useDownload(work: Work) {
  const session = useSession();
  const client = useQueryClient();
  const [progress, setProgress] = useState(0);
  const [savedPaths] = useState(() => new Set<string>());
  const isWanted = useRef(true);
  useEffect(() => {
    isWanted.current = true;
    return () => {
      isWanted.current = false;
    };
  }, []);

  const download = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: async (which: number | 'all') => {
      const mediaStore = supplied(session.mediaStore);
      const pages = await client.query({ ...pagesQuery(session, work), networkMode: 'always' });
      const files = toDownloads(
        work.title,
        which === 'all' ? pages : pages.slice(which, which + 1),
      );
      for (const [index, { blobPath, name }] of files.entries()) {
        setProgress(index / files.length);
        if (isWanted.current && !savedPaths.has(blobPath)) {
          await session.gallery.save(mediaStore.getUrl(blobPath), name);
          savedPaths.add(blobPath);
        }
      }
    },
  });
  return { download, progress };
}
