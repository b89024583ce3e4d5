/** The server's side of the media store. Removing what is not there succeeds. */
export interface FileRemover {
  remove: (blobPaths: string[]) => Promise<void>;
  /** Removes everything under `{uid}/`, also files that no document names. */
  removeAllOf: (uid: string) => Promise<void>;
}
