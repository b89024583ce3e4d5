import { mkdir, moveFile, readdir } from '@dr.pogodin/react-native-fs';
import { copyTo, removePath, uriOf } from '../../frontend/src/native/fileSystem';
import { localFiles } from '../../frontend/src/native/localFiles';
import type { MediaStore } from '../../frontend/src/shared/ports/MediaStore';
import { Failure } from '../../frontend/src/shared/transforms/failure';
import type { DevServer } from '../standIns/devServer';
import { createFolderMediaStore } from '../standIns/folderMediaStore';

const nameOf = (blobPath: string) => blobPath.replace('/', '_');

/** Keeps images in a folder on the phone, and shares them through the dev server's folder. */
export function createDocumentMediaStore(devServer: DevServer, folder: string): MediaStore {
  const copyOf = (blobPath: string) => `${folder}/${nameOf(blobPath)}`;
  const shared = createFolderMediaStore(devServer, async ({ uri }) =>
    (await localFiles.read(uri)).slice(),
  );
  // An address holds until the next launch: changing it would make an image on screen load again.
  const urlsByName = new Map<string, string>();

  async function findCopies(): Promise<void> {
    await mkdir(folder);
    for (const name of await readdir(folder)) {
      urlsByName.set(name, uriOf(`${folder}/${name}`));
    }
  }
  findCopies().catch(noteMissedCopy);

  return {
    async put(path, file, onProgress, signal) {
      const blobPath = await shared.put(path, file, onProgress, signal);
      await keepCopy(copyOf(blobPath), file.uri);
      urlsByName.set(nameOf(blobPath), uriOf(copyOf(blobPath)));
      return blobPath;
    },

    getUrl(blobPath) {
      const known = urlsByName.get(nameOf(blobPath));
      if (known) {
        return known;
      }
      const url = shared.getUrl(blobPath);
      urlsByName.set(nameOf(blobPath), url);
      keepCopy(copyOf(blobPath), url).catch(noteMissedCopy);
      return url;
    },

    async remove(blobPath) {
      await shared.remove(blobPath);
      urlsByName.set(nameOf(blobPath), shared.getUrl(blobPath));
      await removePath(copyOf(blobPath));
    },
  };
}

/** A copy gets its name only once it is whole. */
async function keepCopy(path: string, from: string): Promise<void> {
  const partial = `${path}.partial`;
  await copyTo(partial, from);
  await removePath(path);
  await moveFile(partial, path);
}

/** A failed download is not worth a warning: the image that wanted it shows the failure. */
function noteMissedCopy(error: unknown): void {
  if (!(error instanceof Failure)) {
    console.warn(error);
  }
}
