import { paths } from '@meguri/domain/paths';
import { Timestamp } from 'firebase-admin/firestore';
import { doc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore/lite';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { moderate } from '../../functions/src/moderation/moderate';
import {
  addUser,
  addWork,
  auth,
  db,
  eventually,
  filesOf,
  server,
  setAll,
  stored,
  storedIn,
} from '../support/backend';
import { callAs, fireSchedule, idTokenFor } from '../support/callAs';
import { allowedOf, firestoreAs } from '../support/firestoreAs';
import { anImage } from '../support/images';
import { addJob, addMessages, addThread, aJob } from '../support/jobs';
import { addPurchase, addUnlock, booksOf } from '../support/points';
import { addModerator, addReport, choresDone, reviseWork } from '../support/reports';
import { documentsNaming } from '../support/scan';

const createdAt = Timestamp.now();
const aLike = ({ uid }, { id }) => [paths.like(uid, id), { userId: uid, workId: id, createdAt }];
const aBlock = (user, { uid }) => [paths.block(user.uid, uid), { blockedId: uid, createdAt }];
const aFollow = (user, { uid }) => [
  paths.follow(user.uid, uid),
  { followerId: user.uid, followeeId: uid, createdAt },
];
const aLink = (from, to) => [
  paths.link(from.id, to.id),
  { fromWorkId: from.id, toWorkId: to.id, kind: 'related', createdAt },
];
const likeCountOf = async work => (await stored(paths.work(work.id))).likeCount;

/** Gives a user some of everything. Each text of theirs holds their handle, for a scan to find. */
async function liveALife(user, friend) {
  const words = user.handle;
  const [stranger, moderator] = await Promise.all([addUser(), addModerator()]);
  await setAll([aFollow(user, friend), aFollow(friend, user)]);
  const sold = await addWork(user, { title: words, body: words, pointPrice: 100 });
  const photo = await addWork(user, { title: words, genre: 'photo' });
  const bought = await addWork(friend, { genre: 'photo', pointPrice: 30 });

  await Promise.all([addPurchase(user), addPurchase(friend)]);
  await addUnlock(friend, sold);
  await addUnlock(user, bought);

  const hiddenJob = await addJob(user, { title: words });
  const friendsJob = await addJob(friend);
  for (const [job, creator] of [
    [await addJob(user, { title: words }), friend],
    [hiddenJob, friend],
    [friendsJob, user],
  ]) {
    await addThread(job, creator);
    await addMessages(job, creator, [[user, words]]);
  }

  const caseId = await addReport(friend, 'job', hiddenJob);
  await moderate(server, moderator.uid, { caseId, action: 'hide' });
  await addReport(friend, 'work', photo);
  await addReport(friend, 'user', user);
  await addReport(user, 'user', stranger);
  await reviseWork(user, photo, { image: await anImage() });

  const draftId = `draft-${user.uid}`;
  await setAll([
    [paths.work(draftId), { id: draftId, creatorId: user.uid, status: 'draft', revision: 0 }],
    [paths.chunk(draftId, 1, 0), { revision: 1, order: 0, text: words }],
    [paths.device(user.uid, 'phone'), { token: words, updatedAt: createdAt }],
    [paths.filters(user.uid), { mutedTags: [words] }],
    [paths.threadReadMark(friend.uid, friendsJob.id, user.uid), { readAt: createdAt }],
    ...[aLike(user, bought), aLike(stranger, bought), aLike(friend, photo)],
    ...[aLink(bought, photo), aLink(photo, bought)],
    ...[aBlock(user, stranger), aBlock(stranger, user)],
  ]);
  await eventually(async () => expect(await likeCountOf(bought)).toBe(2));
  await eventually(async () => expect(await likeCountOf(photo)).toBe(1));
  await choresDone(user.uid, friend.uid, photo.id);
  // More than one page of a chore.
  await setAll(Array.from({ length: 260 }, (_, fan) => aFollow({ uid: `fan${fan}` }, user)));
  return { sold, photo, bought, stranger, friendsJob };
}

test('after a deletion, a scan finds only what is said to be kept', async () => {
  const [user, friend] = await Promise.all([addUser(), addUser()]);
  const { sold, photo, bought, stranger, friendsJob } = await liveALife(user, friend);
  const friendsBooks = await booksOf(friend);
  const friendsFiles = filesOf(friend);
  const traces = [user.uid, user.handle, sold.id, photo.id];
  expect((await documentsNaming(traces)).length).toBeGreaterThan(300);

  await callAs(user, 'deleteAccount', null);
  await choresDone(...traces);

  const [spent] = await storedIn(paths.ledger, 'refId', sold.id);
  const kept = [
    `${paths.ledger}/${spent.id}`,
    paths.unlock(friend.uid, sold.id),
    paths.work(sold.id),
    paths.work(photo.id),
    paths.deletedAccount(user.uid),
  ];
  await eventually(async () => expect(await documentsNaming(traces)).toEqual(kept.sort()));
  expect(await documentsNaming([user.uid])).toEqual([paths.deletedAccount(user.uid)]);
  expect(await stored(paths.work(sold.id))).toEqual({
    creatorId: '',
    status: 'draft',
    revision: 0,
  });
  expect(filesOf(user)).toEqual([]);
  await expect(auth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });

  expect(await booksOf(friend)).toEqual(friendsBooks);
  expect(filesOf(friend)).toEqual(friendsFiles);
  expect(await likeCountOf(bought)).toBe(1);
  expect(await stored(paths.jobRequest(friendsJob.id))).toEqual(friendsJob);
  expect(await storedIn(paths.reports, 'userId', stranger.uid)).toMatchObject([
    { reporterId: null, status: 'open' },
  ]);
});

test('a sign-in that is not fresh deletes nothing', async () => {
  const { uid } = await addUser();

  await expect(deleteAccount(server, uid, Date.now() - 6 * 60_000)).rejects.toThrow('signInAgain');

  expect(await stored(paths.user(uid))).toBeDefined();
});

test('an ID token that outlives its account brings nothing back', async () => {
  const [user, other] = await Promise.all([addUser(), addUser()]);
  const { uid } = user;
  const work = await addWork(other);
  const profile = await stored(paths.user(uid));
  const idToken = await idTokenFor(user);
  await callAs({ idToken }, 'deleteAccount', null);

  const client = firestoreAs(user);
  const now = serverTimestamp();
  const write = (path, fields) => setDoc(doc(client, path), fields);
  const create = ([path, fields]) => write(path, { ...fields, createdAt: now });
  const job = aJob(user);
  const allowed = await allowedOf({
    profile: writeBatch(client)
      .set(doc(client, paths.user(uid)), { ...profile, createdAt: now })
      .set(doc(client, paths.handle(user.handle)), { uid })
      .commit(),
    device: write(paths.device(uid, 'phone'), {
      userId: uid,
      token: 't',
      locale: 'en',
      updatedAt: now,
    }),
    filters: write(paths.filters(uid), { sensitive: 'hide', mutedTags: [], muteAi: false }),
    block: create(aBlock(user, other)),
    follow: create(aFollow(user, other)),
    like: create(aLike(user, work)),
    job: create([paths.jobRequest(job.id), job]),
    draft: create([paths.work(uid), { id: uid, creatorId: uid, status: 'draft', revision: 0 }]),
  });

  expect(allowed).toEqual([]);
  await expect(callAs({ idToken }, 'openShop', {})).rejects.toThrow('signedOut');
});

test('once its tokens have expired, an account is erased again and its mark goes', async () => {
  const [earlier, recent] = await Promise.all([addUser(), addUser()]);
  await Promise.all([earlier, recent].map(user => callAs(user, 'deleteAccount', null)));
  await choresDone(earlier.uid);
  const straggler = await addWork(earlier, { genre: 'photo' });
  await db.doc(paths.deletedAccount(earlier.uid)).update({ deletedAt: Timestamp.fromMillis(0) });

  await fireSchedule('finishDeletions');
  await choresDone(earlier.uid, straggler.id);

  expect(await documentsNaming([earlier.uid])).toEqual([]);
  expect(filesOf(earlier)).toEqual([]);
  expect(await stored(paths.deletedAccount(recent.uid))).toBeDefined();
});
