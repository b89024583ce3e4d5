import { threadSchema } from '@meguri/domain/job';
import { paths } from '@meguri/domain/paths';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineChore, type StepContext } from '../chores/defineChore';
import { deleteMatches, readPage } from '../chores/readPage';
import { likesAndLinksTo } from '../works/audience';

/** Does one page, which then no longer matches its query. Null says that it was the last. */
type Stage = (context: StepContext, uid: string) => Promise<string | null>;

/** Keeps a work's id taken, so that nobody inherits its shared links or its buyers. */
const NOBODYS_DRAFT = { creatorId: '', status: 'draft', revision: 0 };

// In this order: a request can gain threads, and follows and threads cause notifications.
const stageNameSchema = z.enum(['works', 'ties', 'threads', 'cases', 'ownReports', 'records']);

const STAGES: Record<z.infer<typeof stageNameSchema>, Stage> = {
  async works({ server, batch }, uid) {
    const works = server.db.collection(paths.works).where('creatorId', '==', uid);
    const { docs, next } = await readPage(works.select('status'), null);
    for (const work of docs) {
      if (work.get('status') === 'draft') {
        batch.delete(work.ref);
      } else {
        batch.set(work.ref, NOBODYS_DRAFT);
      }
      eraseWork.schedule(server, batch, { workId: work.id });
    }
    return next;
  },

  ties(context, uid) {
    const { db } = context.server;
    return deleteMatches(context, [
      db.collection(paths.jobRequests).where('ownerId', '==', uid),
      db.collection(paths.follows).where('followerId', '==', uid),
      db.collection(paths.follows).where('followeeId', '==', uid),
      db.collection(paths.likes).where('userId', '==', uid),
    ]);
  },

  async threads(context, uid) {
    const { db } = context.server;
    const pages = await Promise.all(
      ['ownerId', 'creatorId'].map(member =>
        readPage(db.collectionGroup('threads').where(member, '==', uid), null),
      ),
    );
    for (const thread of pages.flatMap(page => page.docs)) {
      const { jobRequestId, ownerId, creatorId } = threadSchema.parse(thread.data());
      const otherId = ownerId === uid ? creatorId : ownerId;
      context.batch.delete(db.doc(paths.threadReadMark(otherId, jobRequestId, creatorId)));
      eraseWhole(context, thread.ref);
    }
    return pages.find(page => page.next)?.next ?? null;
  },

  async cases(context, uid) {
    const cases = context.server.db.collection(paths.cases).where('ownerId', '==', uid);
    const { docs, next } = await readPage(cases.select(), null);
    docs.forEach(({ ref }) => eraseWhole(context, ref));
    return next;
  },

  /** What they reported still needs judging, so those reports only lose their name. */
  async ownReports({ server, batch }, uid) {
    const reports = server.db.collection(paths.reports).where('reporterId', '==', uid);
    const { docs, next } = await readPage(reports.select(), null);
    docs.forEach(report => batch.update(report.ref, { reporterId: null }));
    return next;
  },

  async records(context, uid) {
    const { db } = context.server;
    const account = db.doc(paths.account(uid));
    context.batch.delete(account);
    return deleteMatches(context, [
      ...(await account.listCollections()),
      ...(await db.doc(paths.user(uid)).listCollections()),
      db.collectionGroup('blocks').where('blockedId', '==', uid),
      db.collection(paths.notifications).where('actorId', '==', uid),
      ...[paths.notifications, paths.ledger, paths.purchases, paths.unlocks, paths.reports].map(
        collection => db.collection(collection).where('userId', '==', uid),
      ),
      db.collection(paths.moderationLog).where('ownerId', '==', uid),
    ]);
  },
};

/** Erases all that the database holds of a user. Its cursor is the stage that it has reached. */
export const eraseDocuments = defineChore({
  kind: 'eraseDocuments',
  params: z.object({ uid: z.string() }),
  async step(context, { uid }) {
    const names = stageNameSchema.options;
    const name = stageNameSchema.parse(context.cursor ?? names[0]);
    const hasMore = (await STAGES[name](context, uid)) !== null;
    return hasMore ? name : (names[names.indexOf(name) + 1] ?? null);
  },
});

/** Unlike a work that its creator deletes, this one is not kept for its buyers. */
export const eraseWork = defineChore({
  kind: 'eraseWork',
  params: z.object({ workId: z.string() }),
  async step(context, { workId }) {
    const { db } = context.server;
    return deleteMatches(context, [
      ...(await db.doc(paths.work(workId)).listCollections()),
      ...likesAndLinksTo(context.server, workId),
    ]);
  },
});

function eraseWhole({ server, batch }: StepContext, ref: DocumentReference): void {
  batch.delete(ref);
  eraseBeneath.schedule(server, batch, { path: ref.path });
}

/** Empties a document's subcollections, which deleting the document leaves behind. */
export const eraseBeneath = defineChore({
  kind: 'eraseBeneath',
  params: z.object({ path: z.string() }),
  step: async (context, { path }) =>
    deleteMatches(context, await context.server.db.doc(path).listCollections()),
});
