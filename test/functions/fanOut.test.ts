import { paths } from '@meguri/domain/paths';
import { range, sumBy, uniqBy } from 'es-toolkit';
import { WriteBatch } from 'firebase-admin/firestore';
import { runChore } from '../../functions/src/chores/runChore';
import { notificationChores } from '../../functions/src/notifications';
import { announceWork } from '../../functions/src/notifications/announceWork';
import { publishWork } from '../../functions/src/works/publishWork';
import { addUser, addWork, db, eventually, storedIn } from '../support/backend';
import { countOperations } from '../support/operations';
import { addDevices, addFollowers, pushesTo, pushingServer } from '../support/people';

const FOLLOWERS = 520;
// Three pages of notifications and their three of pushes.
const CUT_OFF_PAGES = 6;
jest.setTimeout(120_000);

async function aCreatorWithFollowers(count) {
  const creator = await addUser();
  const followers = range(count).map(index => ({ uid: `${creator.uid}-${index}` }));
  await addFollowers(creator, followers);
  const followerIds = followers.map(({ uid }) => uid).sort();
  return { creator, followerIds, tokens: await addDevices(followers) };
}

const notificationsOf = workId => storedIn(paths.notifications, 'refId', workId);
const notifiedIds = async workId => (await notificationsOf(workId)).map(n => n.userId).sort();

/** A server whose chores no trigger sees, so that the test decides how each page is run. */
function heldServer() {
  const chores = db.collection('heldChores').doc().collection('pages');
  const collection = path => (path === paths.chores ? chores : db.collection(path));
  const server = { ...pushingServer, db: Object.assign(Object.create(db), { collection }) };

  async function runEachPage(how) {
    for (let { docs } = await chores.get(); docs.length > 0; { docs } = await chores.get()) {
      for (const { ref } of docs) {
        await how(() => runChore(server, notificationChores, ref));
      }
    }
  }
  return { server, runEachPage };
}

async function announce(creator, how) {
  const { server, runEachPage } = heldServer();
  const workId = db.collection(paths.works).doc().id;
  const batch = db.batch();
  announceWork.schedule(server, batch, { workId, creatorId: creator.uid, title: 'Tide' });
  await batch.commit();
  await runEachPage(how);
  return workId;
}

async function cutOffBeforeCommit(run) {
  const commit = jest.spyOn(WriteBatch.prototype, 'commit');
  commit.mockRejectedValueOnce(new Error('cut off'));
  await expect(run()).rejects.toThrow('cut off');
  commit.mockRestore();
}

describe(`the fan-out to ${FOLLOWERS} followers`, () => {
  let creator, followerIds, tokens;
  const pushesOf = workId => pushesTo(...tokens).filter(push => push.payload.includes(workId));

  beforeAll(async () => {
    ({ creator, followerIds, tokens } = await aCreatorWithFollowers(FOLLOWERS));
  });

  test('follows a publication by itself, with one notification and one push each', async () => {
    const work = await addWork(creator);

    await eventually(() => expect(pushesOf(work.id).length).toBeGreaterThanOrEqual(FOLLOWERS));

    expect(await notifiedIds(work.id)).toEqual(followerIds);
    expect(uniqBy(pushesOf(work.id), push => push.token)).toHaveLength(FOLLOWERS);
  });

  describe('with pages cut off, run again and then repeated', () => {
    let workId;
    const costs = [];

    beforeAll(async () => {
      workId = await announce(creator, async run => {
        if (costs.length < CUT_OFF_PAGES) {
          await cutOffBeforeCommit(run);
        }
        costs.push({ ofRun: await countOperations(run), ofRepeat: await countOperations(run) });
      });
    });

    test('gives each exactly one notification, and one push to show', async () => {
      expect(costs.length).toBeGreaterThanOrEqual(CUT_OFF_PAGES);
      expect(await notifiedIds(workId)).toEqual(followerIds);
      const shownOnDevices = uniqBy(pushesOf(workId), push => push.token + push.collapseId);
      expect(shownOnDevices.map(push => push.token).sort()).toEqual([...tokens].sort());
    });

    test('only looks at the record of a page that is done', () => {
      expect(costs.filter(({ ofRepeat }) => ofRepeat !== 1)).toEqual([]);
    });

    test('costs at most 3.1 reads and writes a follower in the runs that finish', () => {
      const perFollower = sumBy(costs, ({ ofRun }) => ofRun) / FOLLOWERS;

      expect(perFollower).toBeGreaterThan(3);
      expect(perFollower).toBeLessThanOrEqual(3.1);
    });
  });
});

test('a follower with any number of devices is pushed on twenty', async () => {
  const { creator, followerIds, tokens } = await aCreatorWithFollowers(1);
  const more = await addDevices(Array(24).fill({ uid: followerIds[0] }));

  await announce(creator, run => run());

  expect(pushesTo(...tokens, ...more)).toHaveLength(20);
});

test('neither a repeated Publish nor an edit notifies again', async () => {
  const { creator } = await aCreatorWithFollowers(1);
  const { id: workId, ...fields } = await addWork(creator);
  await eventually(async () => expect(await notificationsOf(workId)).toHaveLength(1));
  const before = await notificationsOf(workId);
  const { server } = heldServer();
  const request = { workId, fields, partCount: 1, thumbnail: null };

  await publishWork(server, creator.uid, { ...request, revision: 1 });
  await db.doc(paths.chunk(workId, 2, 0)).set({ revision: 2, order: 0, text: 'Other lines' });
  await publishWork(server, creator.uid, { ...request, revision: 2 });

  expect((await server.db.collection(paths.chores).get()).docs.map(doc => doc.get('kind'))).toEqual(
    ['pruneContent'],
  );
  expect(await notificationsOf(workId)).toEqual(before);
});
