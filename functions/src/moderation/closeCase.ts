import { caseSchema, type Case } from '@meguri/domain/moderation';
import { paths } from '@meguri/domain/paths';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { deleteMatches, readPage } from '../chores/readPage';
import type { Server } from '../server';
import { parseDocument } from '../shared/documents';
import { releaseFiles } from '../works/releaseFiles';

// One hold can name thousands of files.
const HOLDS_PER_PAGE = 10;

const holdSchema = z.object({ blobPaths: z.array(z.string()) });

/** A case never opens again, so its evidence can go without racing a new report. */
export function closeCase(
  server: Server,
  transaction: Transaction,
  { id: caseId, target, status }: Case,
  outcome: 'actioned' | 'dismissed',
): void {
  if (status !== outcome) {
    const since = FieldValue.serverTimestamp();
    transaction.update(server.db.doc(paths.case(caseId)), { status: outcome, since });
    closeReports.schedule(server, transaction, { caseId });
    dropEvidence.schedule(server, transaction, { caseId, targetId: target.id });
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
  params: z.object({ caseId: z.string(), targetId: z.string() }),
  async step(context, { caseId, targetId }) {
    const { server, batch } = context;
    const { db } = server;
    const holds = await readPage(db.collection(paths.heldFiles(caseId)), null, HOLDS_PER_PAGE);
    for (const hold of holds.docs) {
      releaseFiles.schedule(server, batch, { ...holdSchema.parse(hold.data()), targetId });
      batch.delete(hold.ref);
    }
    return (await deleteMatches(context, [db.collection(paths.copiedParts(caseId))])) ?? holds.next;
  },
});
