import { paths } from '@meguri/domain/paths';
import { countLike } from '../../functions/src/likes/countLike';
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
import { callAs } from '../support/callAs';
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

    expect(await storedIn(paths.chores, 'params.targetId', work.id)).toEqual([]);
    expect(filesOf(owner)).toEqual(draft.blobPaths);
    expect(await storedIn(paths.pages(work.id))).toHaveLength(1);
  });
});

describe('deleteWork', () => {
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
