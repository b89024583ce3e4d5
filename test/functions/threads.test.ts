import { paths } from '@meguri/domain/paths';
import { noteLatestMessage } from '../../functions/src/threads/noteLatestMessage';
import { addUser, db, eventually, server, stored, storedIn } from '../support/backend';
import { addJob, addMessages, addThread } from '../support/jobs';

const TITLE = '<b>{{count}}</b> $t(x)';

let owner, creator, job;

const thread = () => stored(paths.thread(job.id, creator.uid));
const notificationsOf = user => storedIn(paths.notifications, 'userId', user.uid);
const runTrigger = () => noteLatestMessage(server, job.id, creator.uid);

async function say(...lines) {
  await addMessages(job, creator, lines);
  await eventually(async () => expect((await thread()).latest?.text).toBe(lines.at(-1)[1]));
}

beforeEach(async () => {
  [owner, creator] = await Promise.all([addUser(), addUser()]);
  job = await addJob(owner, { title: TITLE });
  await addThread(job, creator);
});

test('a message is noted in its thread, and only the other member is told', async () => {
  await say([creator, 'Hello']);

  const { latest, updatedAt } = await thread();
  expect(updatedAt).toEqual(latest.createdAt);
  const about = { type: 'job_reply', refId: job.id, creatorId: creator.uid, title: TITLE };
  expect(await notificationsOf(owner)).toMatchObject([{ ...about, actorId: creator.uid }]);
  expect(await notificationsOf(creator)).toEqual([]);

  await say([owner, 'Welcome']);
  expect(await notificationsOf(creator)).toMatchObject([{ ...about, actorId: owner.uid }]);
});

test('racing, late and repeated triggers leave the newest message and one notification', async () => {
  await say([creator, 'One'], [creator, 'Two'], [creator, 'Three']);
  const [{ id }] = await notificationsOf(owner);
  await db.collection(paths.notifications).doc(id).update({ readAt: new Date() });

  await runTrigger();

  expect((await thread()).latest.text).toBe('Three');
  expect(await notificationsOf(owner)).toMatchObject([{ id, readAt: expect.anything() }]);

  await say([creator, 'Four']);
  expect(await notificationsOf(owner)).toMatchObject([{ id, readAt: null }]);
});

test('a trigger that outlives its thread brings nothing back', async () => {
  await db.doc(paths.thread(job.id, creator.uid)).delete();
  await addMessages(job, creator, [[creator, 'Too late']]);

  await runTrigger();

  expect(await thread()).toBeUndefined();
  expect(await notificationsOf(owner)).toEqual([]);
});
