import { rm } from 'node:fs/promises';
import type { FileRemover } from '../../functions/src/ports/FileRemover';
import { mediaFile } from '../server/mediaFolder';

export function createFolderFileRemover(dataDir: string): FileRemover {
  const removeOne = (path: string) =>
    rm(mediaFile(dataDir, path), { force: true, recursive: true });
  return {
    async remove(blobPaths) {
      await Promise.all(blobPaths.map(removeOne));
    },
    removeAllOf: removeOne,
  };
}
