import { actionsFor, caseSchema, type Decision, type Standing } from '@meguri/domain/moderation';
import { paths } from '@meguri/domain/paths';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { readAccount } from '../accounts/account';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { parseDocument } from '../shared/documents';
import { closeCase } from './closeCase';
import { readHideable } from './visibility';

export async function getStanding(server: Server, uid: string, caseId: string): Promise<Standing> {
  await refuseUnlessModerator(server, uid);
  return server.db.runTransaction(
    async transaction => (await readCase(server, transaction, caseId)).standing,
    { readOnly: true },
  );
}

/** Carries out a decision and records it. One that has been made already changes nothing. */
export async function moderate(server: Server, uid: string, { caseId, action }: Decision) {
  const { db } = server;
  await refuseUnlessModerator(server, uid);

  await db.runTransaction(async transaction => {
    const { reported, content, standing } = await readCase(server, transaction, caseId);
    const { ownerId } = reported;
    if (ownerId === uid) {
      refuse('notAllowed', 'Nobody judges their own case.');
    }
    if (!actionsFor(reported.status, standing).includes(action)) {
      return;
    }

    if (action === 'hide' || action === 'restore') {
      content?.setHidden(action === 'hide');
    }
    if (action === 'suspend' || action === 'reinstate') {
      const suspended = action === 'suspend';
      transaction.set(db.doc(paths.account(ownerId)), { suspended }, { merge: true });
    }
    if (action === 'hide' || action === 'suspend' || action === 'dismiss') {
      closeCase(server, transaction, reported, action === 'dismiss' ? 'dismissed' : 'actioned');
    }
    const entry = db.collection(paths.moderationLog).doc();
    transaction.create(entry, {
      id: entry.id,
      caseId,
      ownerId,
      action,
      moderatorId: uid,
      createdAt: FieldValue.serverTimestamp(),
    });
  });
  return null;
}

async function refuseUnlessModerator(server: Server, uid: string): Promise<void> {
  const { role, suspended } = await readAccount(server, uid);
  if (role !== 'moderator') {
    refuse('notAllowed');
  }
  if (suspended) {
    refuse('suspended');
  }
}

async function readCase(server: Server, transaction: Transaction, caseId: string) {
  const read = (path: string) => transaction.get(server.db.doc(path));
  const reported = parseDocument(await read(paths.case(caseId)), caseSchema) ?? refuse('gone');
  const content = await readHideable(server, transaction, reported.target);
  const isSuspended = (await read(paths.account(reported.ownerId))).get('suspended') === true;
  return { reported, content, standing: { visibility: content?.visibility ?? null, isSuspended } };
}
