import type { ImageFile } from './files';

/** How an adapter proves to its store who is uploading. */
export type GetIdToken = () => Promise<string>;

/**
 * Keeps images under `{uid}/{128 random bits}`. A store must not list its paths, and lets only
 * `uid` write under that prefix. It does not retry: the app does.
 */
export interface MediaStore {
  /** Resolves with the blob path. Progress runs from 0 to 1. Putting a path again replaces it. */
  put: (
    path: string,
    file: ImageFile,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ) => Promise<string>;
  getUrl: (blobPath: string) => string;
  /** Removing what is not there succeeds. */
  remove: (blobPath: string) => Promise<void>;
}
