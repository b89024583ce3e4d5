import { copyFile, downloadFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { Failure } from '../shared/transforms/failure';

const FILE_SCHEME = 'file://';
const SILENCE_MS = 9_000;

/** react-native-fs cuts the scheme off an address but leaves its escapes in. */
export function pathOf(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function uriOf(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Removes a file or a whole folder. Removing what is not there succeeds. */
export async function removePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Puts what is at a file or web address at `path`, in place of what was there. */
export async function copyTo(path: string, uri: string): Promise<void> {
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  // iOS refuses to copy over a file.
  await removePath(path);
  await (uri.startsWith(FILE_SCHEME) ? copyFile(pathOf(uri), path) : download(uri, path));
}

async function download(fromUrl: string, toFile: string): Promise<void> {
  const { statusCode } = await new Promise<{ statusCode: number }>((resolve, reject) => {
    const fail = () => reject(new Failure('unreachable'));
    // When a transfer breaks off midway, iOS calls `resumable` and never settles the promise.
    const { promise } = downloadFile({ fromUrl, toFile, readTimeout: SILENCE_MS, resumable: fail });
    promise.then(resolve, fail);
  });
  if (statusCode !== 200) {
    throw new Failure(statusCode < 500 ? 'gone' : 'unreachable');
  }
}
