import { caseSchema, type Case } from '@meguri/domain/moderation';
import { paths } from '@meguri/domain/paths';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { deleteMatches, readPage } from '../chores/readPage';
import { claimSchema } from '../files/claims';
import { releaseFiles } from '../files/releaseFiles';
import type { Server } from '../server';
import { parseDocument } from '../shared/documents';

// One claim can name thousands of files.
const CLAIMS_PER_PAGE = 10;

/** A case never opens again, so its evidence can go without racing a new report. */
export function closeCase(
  server: Server,
  transaction: Transaction,
  { id: caseId, ownerId, status }: Case,
  outcome: 'actioned' | 'dismissed',
): void {
  if (status !== outcome) {
    const since = FieldValue.serverTimestamp();
    transaction.update(server.db.doc(paths.case(caseId)), { status: outcome, since });
    closeReports.schedule(server, transaction, { caseId });
    dropEvidence.schedule(server, transaction, { caseId, ownerId });
  }
}

/** Gives each report the status of its case. */
export const closeReports = defineChore({
  kind: 'closeReports',
  params: z.object({ caseId: z.string() }),
  async step({ server: { db }, batch, cursor }, { caseId }) {
    const closed = parseDocument(await db.doc(paths.case(caseId)).get(), caseSchema);
    if (!closed) {
      return null;
    }
    const reports = db.collection(paths.reports).where('caseId', '==', caseId);
    const { docs, next } = await readPage(reports.select(), cursor);
    docs.forEach(report => batch.update(report.ref, { status: closed.status }));
    return next;
  },
});

/** Deletes a closed case's pages and text, and lets go of the files that it held. */
export const dropEvidence = defineChore({
  kind: 'dropEvidence',
  params: z.object({ caseId: z.string(), ownerId: z.string() }),
  async step(context, { caseId, ownerId }) {
    const { server, batch } = context;
    const { db } = server;
    const ofCase = db.collection(paths.fileClaims(ownerId)).where('holderId', '==', caseId);
    const claims = await readPage(ofCase, null, CLAIMS_PER_PAGE);
    for (const claim of claims.docs) {
      const { blobPaths } = claimSchema.parse(claim.data());
      releaseFiles.schedule(server, batch, { uid: ownerId, workId: null, blobPaths });
      batch.delete(claim.ref);
    }
    return (
      (await deleteMatches(context, [db.collection(paths.copiedParts(caseId))])) ?? claims.next
    );
  },
});
