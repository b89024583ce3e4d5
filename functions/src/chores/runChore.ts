import { paths } from '@meguri/domain/paths';
import { GrpcStatus, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { Server } from '../server';
import { hasStatus, parseDocument } from '../shared/documents';
import { choreRecordSchema, recordChore, type Chore } from './defineChore';

const STALLED_AFTER_MS = 10 * 60_000;
const MAX_RESUMED_AT_ONCE = 500;

/** Does the recorded page. Recording the next one triggers the next run. */
export async function runChore(
  server: Server,
  chores: Chore[],
  ref: DocumentReference,
): Promise<void> {
  const record = parseDocument(await ref.get(), choreRecordSchema);
  const chore = chores.find(({ kind }) => kind === record?.kind);
  if (!record || !chore?.canRun(server)) {
    return;
  }
  const batch = server.db.batch().delete(ref, { exists: true });
  const cursor = await chore.step({ server, batch, cursor: record.cursor }, record.params);
  if (cursor !== null) {
    recordChore(server, batch, { ...record, cursor });
  }
  try {
    await batch.commit();
  } catch (error) {
    const anotherRunWon = hasStatus(error, GrpcStatus.NOT_FOUND) && !(await ref.get()).exists;
    if (!anotherRunWon) {
      throw error;
    }
  }
}

/** Picks up chores whose trigger gave up, or that waited for an adapter. */
export async function resumeStalledChores(server: Server, chores: Chore[]): Promise<void> {
  const runnable = chores.filter(chore => chore.canRun(server)).map(chore => chore.kind);
  const stalled = await server.db
    .collection(paths.chores)
    .where('kind', 'in', runnable)
    .where('createdAt', '<', Timestamp.fromMillis(Date.now() - STALLED_AFTER_MS))
    .select()
    .limit(MAX_RESUMED_AT_ONCE)
    .get();
  for (const { ref } of stalled.docs) {
    // One broken chore must not hold up the others.
    await runChore(server, chores, ref).catch((error: unknown) => logError(ref.path, error));
  }
}
