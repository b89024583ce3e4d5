import { paths } from '@meguri/domain/paths';
import { FirebaseAuthError } from 'firebase-admin/auth';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { textField, type Writer } from '../shared/documents';
import { eraseDocuments } from './eraseDocuments';

const FRESH_SIGN_IN_MS = 5 * 60_000;
// An ID token lasts an hour. The second is for whatever it set in motion.
const MARK_KEPT_MS = 2 * 60 * 60_000;
const MAX_FINISHED_AT_ONCE = 1_000;

/** Shuts the account out and frees its handle in one write. Chores erase the rest. */
export async function deleteAccount(server: Server, uid: string, signedInAtMs: number) {
  const { db } = server;
  if (Date.now() - signedInAtMs > FRESH_SIGN_IN_MS) {
    refuse('signInAgain');
  }
  await db.runTransaction(async transaction => {
    const profile = await transaction.get(db.doc(paths.user(uid)));
    if (profile.exists) {
      transaction.delete(profile.ref).delete(db.doc(paths.handle(textField(profile, 'handle'))));
    }
    transaction.set(db.doc(paths.deletedAccount(uid)), { deletedAt: FieldValue.serverTimestamp() });
    scheduleErasure(server, transaction, uid);
  });
  return null;
}

/** Erases once more, for what was under way during a deletion, and then takes its mark away. */
export async function finishDeletions(server: Server): Promise<void> {
  const marks = await server.db
    .collection(paths.deletedAccounts)
    .where('deletedAt', '<', Timestamp.fromMillis(Date.now() - MARK_KEPT_MS))
    .limit(MAX_FINISHED_AT_ONCE)
    .get();
  const batch = server.db.batch();
  for (const mark of marks.docs) {
    batch.delete(mark.ref);
    scheduleErasure(server, batch, mark.id);
  }
  await batch.commit();
}

function scheduleErasure(server: Server, writer: Writer, uid: string): void {
  for (const chore of [eraseSignIn, eraseDocuments, eraseFiles]) {
    chore.schedule(server, writer, { uid });
  }
}

export const eraseSignIn = defineChore({
  kind: 'eraseSignIn',
  params: z.object({ uid: z.string() }),
  async step({ server }, { uid }) {
    await server.auth.deleteUser(uid).catch((error: unknown) => {
      if (!(error instanceof FirebaseAuthError && error.hasCode('user-not-found'))) {
        throw error;
      }
    });
    return null;
  },
});

export const eraseFiles = defineChore({
  kind: 'eraseFiles',
  params: z.object({ uid: z.string() }),
  canRun: server => server.fileRemover !== null,
  async step({ server }, { uid }) {
    await server.fileRemover?.removeAllOf(uid);
    return null;
  },
});
