import { LIMITS } from '@meguri/domain/limits';
import { paths } from '@meguri/domain/paths';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { parseDocument } from '../shared/documents';

const quotaSchema = z.object({ day: z.string(), used: z.number() });

/** Counts one use against the UTC day's limit. It writes, so it is a transaction's last read. */
export async function spendQuota(
  { db }: Server,
  transaction: Transaction,
  uid: string,
  action: keyof typeof LIMITS.perDay,
): Promise<void> {
  const ref = db.doc(paths.quota(uid, action));
  const day = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
  const quota = parseDocument(await transaction.get(ref), quotaSchema);
  const used = quota?.day === day ? quota.used : 0;
  if (used >= LIMITS.perDay[action]) {
    refuse('dailyLimit');
  }
  transaction.set(ref, { day, used: used + 1 });
}
