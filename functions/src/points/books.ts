import { accountSchema, PLAIN_ACCOUNT, type Account } from '@meguri/domain/account';
import { paths } from '@meguri/domain/paths';
import type { LedgerEntry } from '@meguri/domain/points';
import { random, retry } from 'es-toolkit';
import {
  FieldValue,
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Server } from '../server';
import { hasStatus, parseDocument } from '../shared/documents';
import { standingAfter } from './bookkeeping';

const MAX_RETRIES = 60;
const FIRST_PAUSE_MS = 50;
const LONGEST_PAUSE_MS = 1_000;

/** One user's account as it was read. */
export interface Book {
  uid: string;
  account: Account;
  snapshot: DocumentSnapshot;
}

/**
 * A transaction that locks only what it does not write. Transactions that all read an account and
 * then write it wait for one another's locks until they time out. So what is to be written is read
 * plainly and goes through `writeIfUnchanged`, and whoever loses the race starts again.
 */
export function changeBooks<T>(
  { db }: Server,
  change: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return retry(() => db.runTransaction(change), {
    retries: MAX_RETRIES,
    delay: attempt => random(Math.min(FIRST_PAUSE_MS * 2 ** attempt, LONGEST_PAUSE_MS)),
    shouldRetry: error =>
      hasStatus(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS),
  });
}

/** Fails the whole commit if the document has changed, or come to be, since it was read. */
export function writeIfUnchanged(
  transaction: Transaction,
  { ref, updateTime }: DocumentSnapshot,
  fields: DocumentData,
): void {
  if (updateTime) {
    transaction.update(ref, fields, { lastUpdateTime: updateTime });
  } else {
    transaction.create(ref, fields);
  }
}

/** Null for a deleted user. The lock on the profile keeps a write from bringing one back. */
export async function openBook(
  { db }: Server,
  transaction: Transaction,
  uid: string,
): Promise<Book | null> {
  const [profile, snapshot] = await Promise.all([
    transaction.get(db.doc(paths.user(uid))),
    db.doc(paths.account(uid)).get(),
  ]);
  const account = parseDocument(snapshot, accountSchema) ?? PLAIN_ACCOUNT;
  return profile.exists ? { uid, account, snapshot } : null;
}

/** The only way that a balance changes: together with the entry that explains it. */
export function postEntry(
  { db }: Server,
  transaction: Transaction,
  { uid, account, snapshot }: Book,
  entry: Pick<LedgerEntry, 'delta' | 'reason' | 'refId' | 'title'>,
): void {
  const ref = db.collection(paths.ledger).doc();
  writeIfUnchanged(transaction, snapshot, standingAfter(account, entry.delta));
  transaction.create(ref, {
    ...entry,
    id: ref.id,
    userId: uid,
    createdAt: FieldValue.serverTimestamp(),
  });
}
