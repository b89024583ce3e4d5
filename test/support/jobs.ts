import { paths } from '@meguri/domain/paths';
import { Timestamp } from 'firebase-admin/firestore';
import { db, setAll } from './backend';

export function aJob(owner, overrides = {}) {
  return {
    id: db.collection(paths.jobRequests).doc().id,
    ownerId: owner.uid,
    genre: 'illustration',
    title: 'A book cover',
    description: 'A fox under a lantern.',
    budgetYen: 30_000,
    deadline: '2099-12-31',
    status: 'open',
    createdAt: Timestamp.now(),
    ...overrides,
  };
}

export async function addJob(owner, overrides) {
  const job = aJob(owner, overrides);
  await setAll([[paths.jobRequest(job.id), job]]);
  return job;
}

export function addThread(job, creator) {
  const now = Timestamp.now();
  return db.doc(paths.thread(job.id, creator.uid)).set({
    jobRequestId: job.id,
    ownerId: job.ownerId,
    creatorId: creator.uid,
    latest: null,
    createdAt: now,
    updatedAt: now,
  });
}

/** Writes `[sender, text]` pairs at once, a microsecond apart. */
export function addMessages(job, creator, lines) {
  const messages = db.collection(paths.messages(job.id, creator.uid));
  const { seconds, nanoseconds } = Timestamp.now();
  return setAll(
    lines.map(([sender, text], index) => {
      const { id, path } = messages.doc();
      const later = nanoseconds + index * 1000;
      const createdAt = new Timestamp(seconds + Math.floor(later / 1e9), later % 1e9);
      return [path, { id, senderId: sender.uid, text, createdAt }];
    }),
  );
}
