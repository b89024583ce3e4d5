import { paths } from '@meguri/domain/paths';
import type { Work } from '@meguri/domain/work';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { Server } from '../server';

type Side = 'previous' | 'next';

/** The parts on one side of a work, nearest first. Hidden parts keep their place. */
async function readPartIds(
  { db }: Server,
  transaction: Transaction,
  work: Work,
  { side, limit }: { side: Side; limit?: number },
): Promise<string[]> {
  if (work.seriesId === null) {
    return [];
  }
  const parts = db
    .collection(paths.works)
    .where('seriesId', '==', work.seriesId)
    .orderBy('seriesOrder', side === 'next' ? 'asc' : 'desc')
    .startAfter(work.seriesOrder)
    .select();
  return (await transaction.get(limit ? parts.limit(limit) : parts)).docs.map(part => part.id);
}

export async function readNeighbourId(
  server: Server,
  transaction: Transaction,
  work: Work,
  side: Side,
): Promise<string | undefined> {
  return (await readPartIds(server, transaction, work, { side, limit: 1 }))[0];
}

/** Puts `next` and the parts after it behind `last`, the end of its series. */
export async function joinSeries(
  server: Server,
  transaction: Transaction,
  last: Work,
  next: Work,
): Promise<void> {
  const laterIds = await readPartIds(server, transaction, next, { side: 'next' });
  numberParts(server, transaction, [last.id, next.id, ...laterIds], last);
  writeNextLink(server, transaction, last.id, next.id);
}

/** Makes the parts after `work` a series of their own. */
export async function splitSeriesAfter(
  server: Server,
  transaction: Transaction,
  work: Work,
): Promise<void> {
  const laterIds = await readPartIds(server, transaction, work, { side: 'next' });
  if (laterIds[0]) {
    transaction.delete(server.db.doc(paths.link(work.id, laterIds[0])));
    numberParts(server, transaction, laterIds, { seriesId: null, seriesOrder: null });
  }
}

/** Takes `work` out and closes the gap. */
export async function leaveSeries(
  server: Server,
  transaction: Transaction,
  work: Work,
): Promise<void> {
  const previousId = await readNeighbourId(server, transaction, work, 'previous');
  const nextId = await readNeighbourId(server, transaction, work, 'next');
  if (previousId && nextId) {
    writeNextLink(server, transaction, previousId, nextId);
  }
  transaction.update(server.db.doc(paths.work(work.id)), { seriesId: null, seriesOrder: null });
}

function numberParts(
  { db }: Server,
  transaction: Transaction,
  workIds: string[],
  first: Pick<Work, 'seriesId' | 'seriesOrder'>,
): void {
  const seriesId = first.seriesId ?? randomUUID();
  workIds.forEach((workId, index) => {
    const seriesOrder = (first.seriesOrder ?? 0) + index;
    transaction.update(db.doc(paths.work(workId)), { seriesId, seriesOrder });
  });
}

function writeNextLink(
  { db }: Server,
  transaction: Transaction,
  fromWorkId: string,
  toWorkId: string,
): void {
  transaction.set(db.doc(paths.link(fromWorkId, toWorkId)), {
    fromWorkId,
    toWorkId,
    kind: 'next',
    createdAt: FieldValue.serverTimestamp(),
  });
}
