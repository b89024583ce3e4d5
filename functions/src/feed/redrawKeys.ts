import { drawKeys, type Entrant } from '@meguri/domain/fairDraw';
import { paths } from '@meguri/domain/paths';
import { chunk } from 'es-toolkit';
import { GrpcStatus, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readPage } from '../chores/readPage';
import type { Server } from '../server';
import { hasStatus, parseDocument, textField } from '../shared/documents';

const WORKS_PER_PAGE = 5_000;

const planPageSchema = z.object({
  keys: z.array(z.object({ id: z.string(), randKey: z.number() })),
});

/**
 * Gives every published work a new key. Half of one draw mixed with half of another is not fair,
 * so the whole plan is stored first, and a run that finds a plan finishes it.
 */
export async function redrawKeys({ db }: Server): Promise<void> {
  const plan = db.doc(paths.redraw);
  if (!(await plan.get()).exists) {
    await storePlan(db, plan);
  }
  for (const page of await db.collection(paths.redrawPages).listDocuments()) {
    await applyPlanPage(db, page);
  }
  await plan.delete();
}

async function storePlan(db: Firestore, plan: DocumentReference): Promise<void> {
  const pages = db.collection(paths.redrawPages);
  await db.recursiveDelete(pages);
  const drawn = drawKeys(await readEntrants(db), Math.random);
  for (const keys of chunk(drawn, WORKS_PER_PAGE)) {
    await pages.add({ keys });
  }
  await plan.set({ works: drawn.length });
}

async function readEntrants(db: Firestore): Promise<Entrant[]> {
  const published = db.collection(paths.works).where('status', '==', 'published').select('genre');
  const entrants: Entrant[] = [];
  let cursor: string | null = null;
  do {
    const { docs, next } = await readPage(published, cursor, WORKS_PER_PAGE);
    entrants.push(...docs.map(work => ({ id: work.id, genre: textField(work, 'genre') })));
    cursor = next;
  } while (cursor !== null);
  return entrants;
}

async function applyPlanPage(db: Firestore, page: DocumentReference): Promise<void> {
  const keys = parseDocument(await page.get(), planPageSchema)?.keys ?? [];
  const writer = db.bulkWriter({ throttling: false });
  const updates = keys.map(({ id, randKey }) =>
    writer.update(db.doc(paths.work(id)), { randKey }).catch((error: unknown) => {
      // A work may have gone with its creator's account since the plan was made.
      if (!hasStatus(error, GrpcStatus.NOT_FOUND)) {
        throw error;
      }
    }),
  );
  await Promise.all([writer.close(), ...updates]);
  await page.delete();
}
