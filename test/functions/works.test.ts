import { paths } from '@meguri/domain/paths';
import { Timestamp } from 'firebase-admin/firestore';
import { seedPage } from '../../dev/seeding/seedImages';
import { countLike } from '../../functions/src/likes/countLike';
import { deleteWork } from '../../functions/src/works/deleteWork';
import { TEST_DATA_DIR } from '../stack/testStackFiles';
import {
  addUser,
  addWork,
  db,
  eventually,
  filesOf,
  server,
  setAccount,
  setAll,
  stored,
  storedIn,
} from '../support/backend';
import { callAs, fireSchedule } from '../support/callAs';
import { anImage } from '../support/images';
import { addReport, choresDone, reviseWork } from '../support/reports';
import { workFields } from '../support/workFields';

let creator;
let other;
beforeAll(async () => {
  [creator, other] = [await addUser(), await addUser()];
});

/** Writes the chunks of a second revision, and gives the request that would publish it. */
async function prepareEdit({ id: workId }, chunks, fields = {}) {
  const revision = 2;
  await setAll(
    Object.entries(chunks).map(([order, text]) => [
      paths.chunk(workId, revision, order),
      { revision, order: Number(order), text },
    ]),
  );
  const partCount = Object.keys(chunks).length;
  return { workId, revision, fields: workFields(fields), partCount, thumbnail: null };
}

/** A post that got as far as writing its one page. */
async function addDraft({ uid }, { daysOld = 0 } = {}) {
  const { id } = db.collection(paths.works).doc();
  const createdAt = Timestamp.fromMillis(Date.now() - daysOld * 24 * 60 * 60_000);
  const files = await seedPage({ ...server, dataDir: TEST_DATA_DIR }, uid, await anImage());
  await setAll([
    [paths.work(id), { id, creatorId: uid, status: 'draft', revision: 0, createdAt }],
    [paths.page(id, 1, 0), { ...files, revision: 1, order: 0, alt: '' }],
  ]);
  return { workId: id, blobPaths: [files.blobPath] };
}

describe('publishWork', () => {
  test('switches text, title and price together, and a repeat changes nothing', async () => {
    const work = await addWork(creator);
    const edit = await prepareEdit(work, ['New ', 'body'], { title: 'New', pointPrice: 50 });

    await callAs(creator, 'publishWork', edit);
    const published = await stored(paths.work(work.id));
    await callAs(creator, 'publishWork', edit);

    expect(published).toMatchObject({ title: 'New', pointPrice: 50, excerpt: 'New ', length: 8 });
    expect(await stored(paths.work(work.id))).toEqual(published);
    await eventually(async () =>
      expect(await storedIn(paths.chunks(work.id), 'revision', 1)).toEqual([]),
    );
  });

  test.each([
    ['incompleteWork', 'a missing chunk', { 0: 'First', 2: 'Third' }, {}],
    ['incompleteWork', 'an emptied body', [' \n［＃注］'], {}],
    ['invalidInput', 'a body past the limit', Array(17).fill('あ'.repeat(29_412)), {}],
    ['invalidInput', 'another genre', ['Body'], { genre: 'novel' }],
    ['invalidInput', 'a price past the limit', ['Body'], { pointPrice: 10_001 }],
    ['invalidInput', 'a title past the limit', ['Body'], { title: '𠮷'.repeat(101) }],
  ])('answers %s to %s', async (refusal, _, chunks, fields) => {
    const work = await addWork(creator);
    const edit = await prepareEdit(work, chunks, fields);

    await expect(callAs(creator, 'publishWork', edit)).rejects.toThrow(refusal);
    expect((await stored(paths.work(work.id))).revision).toBe(1);
  });

  test('is for the owner alone, in good standing, on the next revision of a public work', async () => {
    const owner = await addUser();
    const work = await addWork(owner);
    const edit = await prepareEdit(work, ['Body']);
    const refusalOf = (user, change) =>
      callAs(user, 'publishWork', { ...edit, ...change }).catch(error => error.message);

    expect(await refusalOf(null)).toBe('signedOut');
    expect(await refusalOf(other)).toBe('notAllowed');
    expect(await refusalOf(owner, { revision: 3 })).toBe('editConflict');
    await db.doc(paths.work(work.id)).update({ status: 'hidden' });
    expect(await refusalOf(owner)).toBe('workHidden');
    await setAccount(owner, { suspended: true });
    expect(await refusalOf(owner)).toBe('suspended');
  });
});

describe('discardDraft', () => {
  test("spares what the published work names, and touches nobody else's files", async () => {
    const owner = await addUser();
    const work = await addWork(owner, { genre: 'photo' });
    const draft = { workId: work.id, blobPaths: filesOf(owner) };
    const othersWork = await addWork(other);

    await callAs(owner, 'discardDraft', draft);
    await expect(
      callAs(other, 'discardDraft', { ...draft, workId: othersWork.id }),
    ).rejects.toThrow('notAllowed');

    await choresDone(owner.uid);
    expect(filesOf(owner)).toEqual(draft.blobPaths);
    expect(await storedIn(paths.pages(work.id))).toHaveLength(1);
  });
});

describe.each([
  [
    'discarding another draft',
    async (owner, blobPaths) => {
      const draft = await addDraft(owner);
      await callAs(owner, 'discardDraft', {
        ...draft,
        blobPaths: [...draft.blobPaths, ...blobPaths],
      });
    },
  ],
  [
    'deleting another work that names them',
    async (owner, moreSlices) => {
      const { id } = await addWork(owner, { genre: 'photo' });
      await db.doc(paths.page(id, 1, 0)).update({ moreSlices });
      await deleteWork(server, owner.uid, id);
    },
  ],
])('%s', (_, letGoOf) => {
  test('spares the files of an open report, and those that a buyer keeps', async () => {
    const owner = await addUser();
    const [reported, sold] = await Promise.all(
      [1, 2].map(() => addWork(owner, { genre: 'photo' })),
    );
    await addReport(other, 'work', reported);
    await reviseWork(owner, reported, { image: await anImage() });
    await setAll([[paths.unlock(other.uid, sold.id), { userId: other.uid, workId: sold.id }]]);
    await deleteWork(server, owner.uid, sold.id);
    const needed = filesOf(owner);

    await letGoOf(owner, needed);
    await choresDone(owner.uid);

    expect(needed).toHaveLength(6);
    expect(filesOf(owner)).toEqual(needed);
  });
});

describe('sweepDrafts', () => {
  test('deletes old drafts alone, and leaves their files for the device to use or discard', async () => {
    const owner = await addUser();
    const [old, recent] = await Promise.all([31, 29].map(daysOld => addDraft(owner, { daysOld })));
    const published = await addWork(owner);
    await db.doc(paths.work(published.id)).update({ createdAt: Timestamp.fromMillis(0) });

    await fireSchedule('sweepDrafts');
    await choresDone(owner.uid);

    const left = await storedIn(paths.works, 'creatorId', owner.uid);
    expect(left.map(work => work.id).sort()).toEqual([recent.workId, published.id].sort());
    expect(await storedIn(paths.pages(old.workId))).toEqual([]);
    expect(filesOf(owner)).toHaveLength(2);

    await callAs(owner, 'discardDraft', old);
    await eventually(() => expect(filesOf(owner)).toEqual(recent.blobPaths));
  });
});

describe('deleteWork', () => {
  test('leaves nothing of a draft that could harm a work published under its id', async () => {
    const owner = await addUser();
    const { workId } = await addDraft(owner);
    const draft = await stored(paths.work(workId));
    const chunk = { revision: 1, order: 0, text: 'Begun again' };

    await deleteWork(server, owner.uid, workId);
    await setAll([
      [paths.work(workId), draft],
      [paths.chunk(workId, 1, 0), chunk],
    ]);
    await choresDone(workId);

    expect(await storedIn(paths.chunks(workId))).toEqual([chunk]);
    expect(await storedIn(paths.pages(workId))).toEqual([]);
    expect(filesOf(owner)).toEqual([]);
  });

  test('takes the work out of likes and links, and removes its files', async () => {
    const owner = await addUser();
    const [work, linking] = [await addWork(owner, { genre: 'photo' }), await addWork(other)];
    const workId = work.id;
    await setAll([
      [paths.link(linking.id, workId), { fromWorkId: linking.id, toWorkId: workId }],
      [paths.like(other.uid, workId), { userId: other.uid, workId }],
    ]);

    await expect(callAs(other, 'deleteWork', { workId })).rejects.toThrow('notAllowed');
    await callAs(owner, 'deleteWork', { workId });
    await callAs(owner, 'deleteWork', { workId });

    expect((await stored(paths.work(workId))).status).toBe('deleted');
    await eventually(async () => {
      expect(await storedIn(paths.likes, 'workId', workId)).toEqual([]);
      expect(await storedIn(paths.links(linking.id))).toEqual([]);
      expect(await storedIn(paths.pages(workId))).toEqual([]);
      expect(filesOf(owner)).toEqual([]);
    });
  });
});

describe('likeCount', () => {
  test('is right however often and in whatever order its triggers arrive', async () => {
    const { id: workId } = await addWork(creator);
    const uids = ['ann', 'bob', 'cho'];
    const countAgain = () => Promise.all(uids.map(uid => countLike(server, uid, workId)));

    await setAll(uids.map(userId => [paths.like(userId, workId), { userId, workId }]));
    await db.doc(paths.like('bob', workId)).delete();
    await eventually(async () => expect((await stored(paths.work(workId))).likeCount).toBe(2));
    await countAgain();
    await countAgain();

    expect((await stored(paths.work(workId))).likeCount).toBe(2);
  });
});
