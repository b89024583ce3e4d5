import type { Account } from '@meguri/domain/account';
import { paths } from '@meguri/domain/paths';
import { profileFieldsSchema } from '@meguri/domain/user';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { textField } from '../functions/src/shared/documents';
import { SetupError } from '../test/stack/prerequisites';
import { runScript } from './support/runScript';

const USAGE = 'Usage: npm run moderator -- <project id> appoint|remove <handle>';

const argumentsSchema = z.tuple([
  z.string().min(1),
  z.enum(['appoint', 'remove']),
  profileFieldsSchema.shape.handle,
]);

async function setRole(db: Firestore, handle: string, role: Account['role']): Promise<void> {
  const holder = await db.doc(paths.handle(handle)).get();
  if (!holder.exists) {
    throw new SetupError(`Nobody has the handle @${handle}.`);
  }
  const uid = textField(holder, 'uid');
  await db.doc(paths.account(uid)).set({ role }, { merge: true });
  console.log(`@${handle} (${uid}) is now a ${role}.`);
}

runScript(async () => {
  const given = argumentsSchema.safeParse(process.argv.slice(2));
  if (!given.success) {
    throw new SetupError(USAGE);
  }
  const [projectId, command, handle] = given.data;
  // Only the operator's own credentials count, not those of a cloud machine that this runs on.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const db = getFirestore(initializeApp({ projectId }));
  await setRole(db, handle, command === 'appoint' ? 'moderator' : 'user');
});
