import { caseSchema } from '@meguri/domain/moderation';
import { paths } from '@meguri/domain/paths';
import { reportSchema, type Report, type ReportRequest, type Target } from '@meguri/domain/report';
import { isEqual } from 'es-toolkit';
import { FieldValue, Filter, type Transaction } from 'firebase-admin/firestore';
import { spendQuota } from '../accounts/quota';
import { claimFiles } from '../files/claims';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { filesOfEvidence, readEvidence, readPartsToCopy } from './evidence';

type Parties = Pick<Report, 'reporterId' | 'userId' | 'workId' | 'jobRequestId'>;

/** Records a report with a copy of its target, in the target's open case or in a new one. */
export async function fileReport(
  server: Server,
  uid: string,
  { target, complaint }: ReportRequest,
) {
  const { db } = server;
  const hasProfile = (await db.doc(paths.user(uid)).get()).exists;

  await db.runTransaction(async transaction => {
    const evidence = await readEvidence(server, transaction, uid, target);
    const { ownerId, copy } = evidence;
    if (!hasProfile || ownerId === uid) {
      refuse('notAllowed');
    }
    const parties: Parties = {
      reporterId: uid,
      userId: ownerId,
      workId: target.kind === 'work' ? target.id : null,
      jobRequestId: target.kind === 'job' ? target.id : null,
    };
    const { caseId, round, isNew } = await findCase(server, transaction, target);
    if (await isRepeat(server, transaction, parties, { caseId, copy })) {
      return;
    }
    const parts = await readPartsToCopy(server, transaction, caseId, evidence);
    await spendQuota(server, transaction, uid, 'report');

    const now = FieldValue.serverTimestamp();
    const report = db.collection(paths.reports).doc();
    transaction.create(report, {
      ...parties,
      ...complaint,
      id: report.id,
      caseId,
      copy,
      status: 'open',
      createdAt: now,
    });
    transaction.set(
      db.doc(paths.case(caseId)),
      {
        ...(isNew && { ...evidence, id: caseId, round, status: 'open', since: now }),
        reasons: FieldValue.arrayUnion(complaint.reason),
        reportCount: FieldValue.increment(1),
      },
      { merge: true },
    );
    for (const part of parts) {
      transaction.set(db.collection(paths.copiedParts(caseId)).doc(part.id), part.data());
    }
    claimFiles(server, transaction, paths.fileClaim(ownerId, 'report', report.id), {
      holderId: caseId,
      blobPaths: filesOfEvidence(copy, parts),
    });
  });
  return null;
}

async function findCase({ db }: Server, transaction: Transaction, { kind, id }: Target) {
  const { docs } = await transaction.get(
    db
      .collection(paths.cases)
      .where('target.kind', '==', kind)
      .where('target.id', '==', id)
      .orderBy('round', 'desc')
      .limit(1),
  );
  const latest = caseSchema.optional().parse(docs[0]?.data());
  const isNew = latest?.status !== 'open';
  const round = (latest?.round ?? 0) + (isNew ? 1 : 0);
  return { caseId: `${kind}_${id}_${round}`, round, isNew };
}

/** After a decision, content must have changed to be reported again. A person can offend anew. */
async function isRepeat(
  { db }: Server,
  transaction: Transaction,
  parties: Parties,
  { caseId, copy }: Pick<Report, 'caseId' | 'copy'>,
): Promise<boolean> {
  const same = Object.entries(parties).map(([field, value]) => Filter.where(field, '==', value));
  const earlier = await transaction.get(db.collection(paths.reports).where(Filter.and(...same)));
  return earlier.docs
    .map(report => reportSchema.parse(report.data()))
    .some(
      report => report.caseId === caseId || (copy.kind !== 'user' && isEqual(report.copy, copy)),
    );
}
