import { join } from 'node:path';

const UID_OR_BLOB_PATH = /^[A-Za-z0-9-]+(\/[0-9a-f]{32})?$/;

/** Where the stand-in media store keeps a file, or all the files of a user. */
export function mediaFile(dataDir: string, path: string): string {
  if (!UID_OR_BLOB_PATH.test(path)) {
    throw new Error(`Not a blob path: ${path}`);
  }
  return join(dataDir, 'media', path);
}
