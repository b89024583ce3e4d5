import { BulkWriter, DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

const METERS = [
  [Query.prototype, 'get', ({ size }) => Math.max(1, size)],
  [DocumentReference.prototype, 'get', () => 1],
  [WriteBatch.prototype, 'commit', writes => writes.length],
  [BulkWriter.prototype, 'update', () => 1],
];

/** Counts as Firestore bills: each document read or written, and one for an empty query. */
export async function countOperations(run) {
  let total = 0;
  const restores = METERS.map(([owner, name, costOf]) => {
    const original = owner[name];
    owner[name] = async function metered(...given) {
      const result = await original.apply(this, given);
      total += costOf(result);
      return result;
    };
    return () => (owner[name] = original);
  });
  try {
    await run();
  } finally {
    restores.forEach(restore => restore());
  }
  return total;
}
