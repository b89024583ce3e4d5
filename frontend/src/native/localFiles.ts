import { DocumentDirectoryPath, readFile } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import type { LocalFiles } from '../shared/ports/files';
import { copyTo, pathOf, removePath, uriOf } from './fileSystem';

const kept = (path: string) => `${DocumentDirectoryPath}/kept/${path}`;

export const localFiles: LocalFiles = {
  read: async uri => toByteArray(await readFile(pathOf(uri), 'base64')),
  discard: uri => removePath(pathOf(uri)),
  keep: (uri, path) => copyTo(kept(path), uri),
  uriOfKept: path => Promise.resolve(uriOf(kept(path))),
  removeKept: path => removePath(kept(path)),
};

/** Gives `work` a temporary file, and discards the file however that ends. */
export async function withTemporary<File extends { uri: string }, T>(
  file: File,
  work: (file: File) => Promise<T>,
): Promise<T> {
  try {
    return await work(file);
  } finally {
    await localFiles.discard(file.uri);
  }
}
