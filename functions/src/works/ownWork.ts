import { paths } from '@meguri/domain/paths';
import { workSchema, workStateSchema, type Work } from '@meguri/domain/work';
import type { Transaction } from 'firebase-admin/firestore';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { parseDocument } from '../shared/documents';

/** The caller's work, or null while it is a draft. Anyone else's is refused. */
export async function readOwnWork(
  { db }: Server,
  transaction: Transaction,
  uid: string,
  workId: string,
): Promise<Work | null> {
  const snapshot = await transaction.get(db.doc(paths.work(workId)));
  const state = parseDocument(snapshot, workStateSchema) ?? refuse('gone');
  if (state.creatorId !== uid) {
    refuse('notAllowed');
  }
  return state.status === 'draft' ? null : parseDocument(snapshot, workSchema);
}
