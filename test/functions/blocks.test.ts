import { paths } from '@meguri/domain/paths';
import { Timestamp } from 'firebase-admin/firestore';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { enforceBlock } from '../../functions/src/blocks/enforceBlock';
import { addUser, addWork, eventually, server, stored, storedIn } from '../support/backend';
import { allowedOf, firestoreAs } from '../support/firestoreAs';
import { addJob, addThread } from '../support/jobs';

const write = (user, path, fields) =>
  setDoc(doc(firestoreAs(user), path), { ...fields, createdAt: serverTimestamp() });
const follow = (user, { uid }) =>
  write(user, paths.follow(user.uid, uid), { followerId: user.uid, followeeId: uid });
const block = (user, { uid }) => write(user, paths.block(user.uid, uid), { blockedId: uid });
const followOf = (user, other) => stored(paths.follow(user.uid, other.uid));

let blocker, blocked;

beforeEach(async () => {
  [blocker, blocked] = await Promise.all([addUser(), addUser()]);
});

test('a block ends follows both ways and takes away that person’s notifications', async () => {
  const friend = await addUser();
  await Promise.all([follow(blocker, blocked), follow(blocked, blocker), follow(blocker, friend)]);
  await Promise.all([addWork(blocked), addWork(friend)]);
  const notifications = () => storedIn(paths.notifications, 'userId', blocker.uid);
  await eventually(async () => expect(await notifications()).toHaveLength(2));

  await block(blocker, blocked);

  await eventually(async () =>
    expect(await notifications()).toMatchObject([{ actorId: friend.uid }]),
  );
  expect(await followOf(blocker, blocked)).toBeUndefined();
  expect(await followOf(blocked, blocker)).toBeUndefined();
  expect(await followOf(blocker, friend)).toBeDefined();
});

test('neither can follow, like or message the other until the block is undone', async () => {
  const job = await addJob(blocker);
  await addThread(job, blocked);
  async function waysToApproach(user, other) {
    const { uid } = user;
    const workId = (await addWork(other)).id;
    const message = { id: randomUUID(), senderId: uid, text: 'Hello' };
    return allowedOf({
      follow: follow(user, other),
      like: write(user, paths.like(uid, workId), { userId: uid, workId }),
      message: write(user, `${paths.messages(job.id, blocked.uid)}/${message.id}`, message),
    });
  }

  await block(blocker, blocked);
  expect(await waysToApproach(blocked, blocker)).toEqual([]);
  expect(await waysToApproach(blocker, blocked)).toEqual([]);

  await deleteDoc(doc(firestoreAs(blocker), paths.block(blocker.uid, blocked.uid)));
  expect(await waysToApproach(blocked, blocker)).toEqual(['follow', 'like', 'message']);
});

test('a late trigger spares a follow made after the block was undone', async () => {
  await follow(blocked, blocker);

  const longAgo = Timestamp.fromMillis(0);
  await enforceBlock(server, { uid: blocker.uid, blockedId: blocked.uid }, longAgo);

  expect(await followOf(blocked, blocker)).toBeDefined();
});
