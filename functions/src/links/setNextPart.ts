import type { setNextPartCall } from '@meguri/domain/link';
import type { z } from 'zod';
import { refuseIfSuspended } from '../accounts/account';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { readOwnWork } from '../works/ownWork';
import { joinSeries, readNeighbourId, splitSeriesAfter } from './series';

/** A work has at most one next and one previous part, by the same creator, and no loops. */
export async function setNextPart(
  server: Server,
  uid: string,
  { workId, nextWorkId }: z.infer<typeof setNextPartCall.input>,
) {
  await refuseIfSuspended(server, uid);
  await server.db.runTransaction(async transaction => {
    const readPart = async (id: string) => {
      const part = await readOwnWork(server, transaction, uid, id);
      return part && part.status !== 'deleted' ? part : refuse('gone');
    };
    const work = await readPart(workId);
    if (nextWorkId === null) {
      await splitSeriesAfter(server, transaction, work);
      return;
    }

    const next = await readPart(nextWorkId);
    const currentNextId = await readNeighbourId(server, transaction, work, 'next');
    if (currentNextId === next.id) {
      return;
    }
    if (work.id === next.id || (work.seriesId !== null && work.seriesId === next.seriesId)) {
      refuse('seriesLoop');
    }
    if (currentNextId ?? (await readNeighbourId(server, transaction, next, 'previous'))) {
      refuse('seriesTaken');
    }
    await joinSeries(server, transaction, work, next);
  });
  return null;
}
