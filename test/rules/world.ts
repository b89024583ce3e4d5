import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { LOOPBACK } from '../../dev/addresses';
import { readTestPorts } from '../stack/testStackFiles';

export const now = serverTimestamp();
export const blobOf = uid => `${uid}/${'0123456789abcdef'.repeat(2)}`;

/**
 * `owner` owns what there is, and has blocked `blocked`. `buyer` has unlocked every work, `replier`
 * has answered the job request, and `deleted` still holds the token of a deleted account.
 */
export const USERS = ['owner', 'other', 'blocked', 'suspended', 'moderator', 'buyer', 'replier'];
export const SIGNED_IN = [...USERS, 'deleted'];
export const ACTORS = ['stranger', ...SIGNED_IN];

export const WORKS = {
  free: { status: 'published', pointPrice: 0 },
  priced: { status: 'published', pointPrice: 100 },
  hidden: { status: 'hidden', pointPrice: 0 },
  deleted: { status: 'deleted', pointPrice: 0, wasHidden: false },
  'hidden-then-deleted': { status: 'deleted', pointPrice: 0, wasHidden: true },
  draft: { status: 'draft' },
};

export const aProfile = uid => ({
  authSubject: uid,
  handle: uid,
  displayName: uid,
  bio: '',
  avatarUrl: blobOf(uid),
  locale: 'en',
  searchKey: uid,
  createdAt: now,
});

export const aRendition = uid => ({
  blobPath: blobOf(uid),
  width: 800,
  height: 1200,
  sliceHeight: 1200,
  moreSlices: [],
});

export const aPage = (uid, revision) => ({
  ...aRendition(uid),
  full: aRendition(uid),
  revision,
  order: 0,
  alt: '',
});

export const aJob = (id, ownerId) => ({
  id,
  ownerId,
  genre: 'manga',
  title: 'A cover',
  description: '',
  budgetYen: 10_000,
  deadline: '2999-12-31',
  status: 'open',
  createdAt: now,
});

export const aThread = (jobRequestId, creatorId) => ({
  jobRequestId,
  ownerId: 'owner',
  creatorId,
  latest: null,
  createdAt: now,
  updatedAt: now,
});

const STANDING = Object.fromEntries([
  ...USERS.flatMap(uid => [
    [`users/${uid}`, aProfile(uid)],
    [`handles/@${uid}`, { uid }],
    [`works/of-${uid}`, { ...WORKS.free, id: `of-${uid}`, creatorId: uid, revision: 1 }],
  ]),
  ...Object.entries(WORKS).flatMap(([id, work]) => [
    [`works/${id}`, { ...work, id, creatorId: 'owner', revision: 1 }],
    [`unlocks/buyer_${id}`, { userId: 'buyer', workId: id }],
  ]),
  ['accounts/moderator', { role: 'moderator' }],
  ['accounts/suspended', { suspended: true }],
  ['deletedAccounts/deleted', {}],
  ['users/owner/blocks/blocked', { blockedId: 'blocked' }],
  ['jobRequests/open', aJob('open', 'owner')],
  ['jobRequests/closed', { ...aJob('closed', 'owner'), status: 'closed' }],
  ...['replier', 'blocked', 'suspended'].map(uid => [
    `jobRequests/open/threads/${uid}`,
    aThread('open', uid),
  ]),
  ['jobRequests/closed/threads/replier', aThread('closed', 'replier')],
]);

/** The rules on a project of their own, in which no trigger runs. */
export async function openWorld(projectId) {
  setLogLevel('silent');
  const port = readTestPorts().firestore;
  const rules = readFileSync('firestore/firestore.rules', 'utf8');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK, port, rules },
  });
  const contextOf = actor =>
    actor === 'stranger'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor);
  const dbOf = Object.fromEntries(ACTORS.map(actor => [actor, contextOf(actor).firestore()]));

  let close;
  let closed;
  const admin = await new Promise(provide => {
    closed = environment.withSecurityRulesDisabled(context => {
      provide(context.firestore());
      return new Promise(resolve => (close = resolve));
    });
  });

  /** Writes documents past the rules. Null deletes one. */
  const arrange = documents => writeAll(admin, documents);
  await environment.clearFirestore();
  await arrange(STANDING);

  return {
    dbOf,
    arrange,
    restore: (...paths) => arrange(Object.fromEntries(paths.map(path => [path, STANDING[path]]))),
    coverageUrl: `http://${LOOPBACK}:${port}/emulator/v1/projects/${projectId}:ruleCoverage`,
    async close() {
      close();
      await closed;
      await environment.cleanup();
    },
  };
}

/** One atomic write. Null deletes a document. */
export function writeAll(db, documents) {
  const batch = writeBatch(db);
  Object.entries(documents).forEach(([path, data]) =>
    data ? batch.set(doc(db, path), data) : batch.delete(doc(db, path)),
  );
  return batch.commit();
}

export function isAllowed(request) {
  return request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}
