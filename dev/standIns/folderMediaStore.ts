import type { ImageFile } from '../../frontend/src/shared/ports/files';
import type { MediaStore } from '../../frontend/src/shared/ports/MediaStore';
import { Failure } from '../../frontend/src/shared/transforms/failure';
import type { DevServer } from './devServer';

/** Keeps images in the folder behind the dev server, which all users share. */
export function createFolderMediaStore(
  devServer: DevServer,
  bodyOf: (file: ImageFile) => Promise<XMLHttpRequestBodyInit>,
): MediaStore {
  const getUrl = (blobPath: string) => devServer.urlOf(`media/${blobPath}`);
  return {
    getUrl,

    async put(path, file, onProgress, signal) {
      const [authorization, body] = await Promise.all([devServer.authorization(), bodyOf(file)]);
      // fetch cannot report an upload's progress.
      const request = new XMLHttpRequest();
      await new Promise(resolve => {
        request.onloadend = resolve;
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.open('PUT', getUrl(path));
        request.setRequestHeader('Authorization', authorization);
        request.setRequestHeader('Content-Type', file.mimeType);
        request.send(body);
        signal?.addEventListener('abort', () => request.abort());
        if (signal?.aborted) {
          request.abort();
        }
      });
      if (request.status !== 204) {
        throw new Failure(request.status === 403 ? 'notAllowed' : 'unreachable');
      }
      return path;
    },

    async remove(blobPath) {
      await devServer.send('DELETE', `media/${blobPath}`);
    },
  };
}
