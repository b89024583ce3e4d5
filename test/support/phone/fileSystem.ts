import { randomUUID } from 'node:crypto';
import { constants, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The space stands for any character that an address escapes and a path does not.
const root = mkdtempSync(join(tmpdir(), 'meguri phone-'));
const caches = join(root, 'Caches');

beforeEach(() => {
  rmSync(caches, { force: true, recursive: true });
  mkdirSync(caches);
});
afterAll(() => rmSync(root, { recursive: true, maxRetries: 3 }));

/** react-native-fs on a temporary folder. Where the platforms differ, it is the stricter one. */
export const reactNativeFs = {
  CachesDirectoryPath: caches,
  DocumentDirectoryPath: join(root, 'Documents'),
  copyFile: (from, to) => fs.copyFile(from, to, constants.COPYFILE_EXCL),
  moveFile: (from, to) => fs.link(from, to).then(() => fs.rm(from)),
  exists: async path => existsSync(path),
  mkdir: path => fs.mkdir(path, { recursive: true }),
  readdir: fs.readdir,
  readFile: fs.readFile,
  stat: fs.stat,
  unlink: path => fs.rm(path, { recursive: true }),
  read: async (path, length, position) =>
    (await fs.readFile(path)).toString('latin1', position, position + length),
  downloadFile: jest.fn(({ fromUrl, toFile }) => ({
    promise: fetch(fromUrl).then(async response => {
      if (response.ok) {
        await fs.writeFile(toFile, Buffer.from(await response.arrayBuffer()));
      }
      return { statusCode: response.status };
    }),
  })),
};

export async function aCachedFile(bytes) {
  const path = join(caches, randomUUID());
  await fs.writeFile(path, bytes);
  return pathToFileURL(path).href;
}

export function cachedFiles() {
  return readdirSync(caches).map(name => pathToFileURL(join(caches, name)).href);
}

/** What an image view would load from a file or web address. */
export async function bytesAt(uri) {
  if (uri.startsWith('file:')) {
    return fs.readFile(fileURLToPath(uri));
  }
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`${uri} answered ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}
