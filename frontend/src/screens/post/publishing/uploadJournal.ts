import { union } from 'es-toolkit';
import { z } from 'zod';
import type { Session } from '../../../shared/ports/Ports';
import { readStored, writeStored } from '../../../shared/services/deviceStorage';
import { draftKey } from '../drafts/DraftService';

const entriesSchema = z.object({
  /** The work's revision on the server when these were noted. Null until it is first asked. */
  revision: z.number().nullable(),
  /** Files that may have reached the store, so that none is left behind. */
  startedPaths: z.array(z.string()),
  /** Files that are known to be there, so that none is sent twice. */
  storedPaths: z.array(z.string()),
});
type Entries = z.infer<typeof entriesSchema>;

const NO_SUCH_REVISION = -1;

const NOTHING_SENT: Entries = { revision: null, startedPaths: [], storedPaths: [] };

/** What a draft has sent so far. It outlives the app, so that publishing resumes where it died. */
export async function openJournal(session: Session, draftId: string) {
  const key = draftKey(session, draftId, 'uploads');
  let entries = (await readStored(key, entriesSchema)) ?? NOTHING_SENT;

  function note(change: Partial<Entries>): Promise<void> {
    entries = { ...entries, ...change };
    return writeStored(key, entries);
  }

  return {
    read: () => entries,
    isStored: (blobPath: string) => entries.storedPaths.includes(blobPath),
    noteStarted: (paths: string[]) => note({ startedPaths: union(entries.startedPaths, paths) }),
    noteStored: (blobPath: string) => note({ storedPaths: [...entries.storedPaths, blobPath] }),
    /** Once the work has moved on, only the files that it names can be relied on. */
    noteRevision: (revision: number, storedPaths: string[]) => note({ revision, storedPaths }),
    /** From now on no file counts as stored until the server has been asked again. */
    forgetStored: () => note({ revision: NO_SUCH_REVISION, storedPaths: [] }),
  };
}

export type UploadJournal = Awaited<ReturnType<typeof openJournal>>;
