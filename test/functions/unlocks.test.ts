import { paths } from '@meguri/domain/paths';
import { countBy, range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { LOOPBACK, PROJECT_ID } from '../../dev/addresses';
import { unlockWork } from '../../functions/src/points/unlockWork';
import {
  addUser,
  addWork,
  addWorks,
  db,
  ports,
  server,
  setAccount,
  stored,
  storedIn,
} from '../support/backend';
import { callAs, idTokenFor } from '../support/callAs';
import { addUnlock, booksOf, EMPTY_BOOKS } from '../support/points';

const UNSPENT = { pointBalance: 150, debt: 0, ledger: [] };

let buyer, creator, work;
beforeEach(async () => {
  [buyer, creator] = await Promise.all([addBuyer(150), addUser()]);
  work = await addWork(creator, { title: 'Rain', pointPrice: 100 });
});

async function addBuyer(pointBalance) {
  const user = await addUser();
  await setAccount(user, { pointBalance });
  return user;
}

const unlock = (user, { id, pointPrice } = work) =>
  callAs(user, 'unlockWork', { workId: id, expectedPrice: pointPrice });
const changeWork = fields => db.doc(paths.work(work.id)).update(fields);
const tally = async attempts =>
  countBy(await Promise.allSettled(attempts), ({ reason }) => reason?.message ?? 'done');

test('an unlock moves the price to the creator, and no record names the other party', async () => {
  await unlock(buyer);

  expect(await booksOf(buyer)).toEqual({ pointBalance: 50, debt: 0, ledger: [-100] });
  expect(await booksOf(creator)).toEqual({ pointBalance: 100, debt: 0, ledger: [100] });
  const [spent] = await storedIn(paths.ledger, 'userId', buyer.uid);
  const [earned] = await storedIn(paths.ledger, 'userId', creator.uid);
  const record = await stored(paths.unlock(buyer.uid, work.id));
  expect(spent).toMatchObject({ reason: 'unlock_spend', refId: work.id, title: 'Rain' });
  expect(earned).toMatchObject({ reason: 'unlock_earn', refId: work.id, title: 'Rain' });
  expect(record).toMatchObject({ workId: work.id, points: 100, title: 'Rain' });
  expect(JSON.stringify([spent, record])).not.toContain(creator.uid);
  expect(JSON.stringify(earned)).not.toContain(buyer.uid);
});

test('a repeat does nothing, whatever has become of the work', async () => {
  await unlock(buyer);
  await changeWork({ pointPrice: 20, status: 'deleted' });

  await unlock(buyer);

  expect((await booksOf(buyer)).ledger).toEqual([-100]);
});

test('nothing is charged for a work that is too dear, repriced, or not for sale', async () => {
  const cases = [
    ['balanceTooLow', { pointPrice: 151 }, 151],
    ['priceChanged', { pointPrice: 120 }, 100],
    ['priceChanged', { pointPrice: 80 }, 100],
    ['invalidInput', { pointPrice: 100 }, -100],
    ['notForSale', { status: 'hidden' }, 100],
    ['notForSale', { status: 'deleted' }, 100],
    ['notForSale', { status: 'draft' }, 100],
    ['notForSale', { status: 'published', pointPrice: 0 }, 0],
    ['notForSale', { pointPrice: 100, creatorId: buyer.uid }, 100],
  ];
  for (const [refusal, fields, pointPrice] of cases) {
    await changeWork(fields);
    await expect(unlock(buyer, { ...work, pointPrice })).rejects.toThrow(refusal);
  }
  await expect(unlock(buyer, { ...work, id: 'nothing' })).rejects.toThrow('notForSale');

  expect(await booksOf(buyer)).toEqual(UNSPENT);
  expect(await booksOf(creator)).toEqual(EMPTY_BOOKS);
  expect(await storedIn(paths.unlocks, 'userId', buyer.uid)).toEqual([]);
});

test('a creator whose account is being deleted sells nothing more', async () => {
  await db.doc(paths.user(creator.uid)).delete();

  await expect(unlock(buyer)).rejects.toThrow('notForSale');

  expect(await booksOf(buyer)).toEqual(UNSPENT);
  expect(await stored(paths.account(creator.uid))).toBeUndefined();
});

describe('at the same moment', () => {
  test('50 unlocks of one work charge once', async () => {
    expect(await tally(range(50).map(() => unlock(buyer)))).toEqual({ done: 50 });

    expect(await booksOf(buyer)).toEqual({ pointBalance: 50, debt: 0, ledger: [-100] });
    expect((await booksOf(creator)).ledger).toEqual([100]);
  });

  test('50 unlocks of different works on a balance for ten give exactly ten', async () => {
    const works = await addWorks(creator, 50, { pointPrice: 15 });

    const outcomes = await tally(works.map(wanted => unlock(buyer, wanted)));

    expect(outcomes).toEqual({ done: 10, balanceTooLow: 40 });
    expect(await booksOf(buyer)).toEqual({ pointBalance: 0, debt: 0, ledger: Array(10).fill(-15) });
    expect((await booksOf(creator)).pointBalance).toBe(150);
    expect(await storedIn(paths.unlocks, 'userId', buyer.uid)).toHaveLength(10);
  });

  test('20 buyers all get a work that likes and the redraw keep writing', async () => {
    const buyers = await Promise.all(range(20).map(() => addBuyer(100)));
    let outcomes;
    const sales = tally(buyers.map(user => addUnlock(user, work))).then(counted => {
      outcomes = counted;
    });
    while (!outcomes) {
      await changeWork({ likeCount: FieldValue.increment(1), randKey: Math.random() });
    }
    await sales;

    expect(outcomes).toEqual({ done: 20 });
    expect((await booksOf(creator)).pointBalance).toBe(2_000);
  });

  test.each([{ status: 'deleted' }, { status: 'hidden' }, { pointPrice: 120 }])(
    'a work that becomes %j after it was read is not sold after that',
    async fields => {
      let change;
      // The creator is known only from the work, so their account is asked for after it.
      const doc = path => {
        if (path === paths.account(creator.uid)) {
          change ??= changeWork(fields);
        }
        return db.doc(path);
      };
      const interrupted = { ...server, db: Object.assign(Object.create(db), { doc }) };

      await tally([unlockWork(interrupted, buyer.uid, { workId: work.id, expectedPrice: 100 })]);

      const { writeTime } = await change;
      const { docs } = await db.collection(paths.unlocks).where('workId', '==', work.id).get();
      expect(docs.filter(sale => sale.createTime > writeTime)).toHaveLength(0);
      expect((await booksOf(buyer)).ledger).toEqual(docs.map(() => -100));
    },
  );
});

describe('the rules', () => {
  async function isAllowed(user, method, path) {
    const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
    const { status } = await fetch(
      `http://${LOOPBACK}:${ports.firestore}/v1/${documents}/${path}`,
      {
        method,
        headers: { Authorization: `Bearer ${await idTokenFor(user)}` },
        body:
          method === 'PATCH'
            ? JSON.stringify({ fields: { userId: { stringValue: user.uid } } })
            : null,
      },
    );
    return status !== 403;
  }

  test('show the books to their owner alone, and let no client write them', async () => {
    await addUnlock(buyer, work);
    const [entry] = await storedIn(paths.ledger, 'userId', buyer.uid);
    const purchase = await db.collection(paths.purchases).add({ userId: buyer.uid });

    for (const path of [
      paths.account(buyer.uid),
      paths.unlock(buyer.uid, work.id),
      `${paths.ledger}/${entry.id}`,
      purchase.path,
    ]) {
      expect(await isAllowed(buyer, 'GET', path)).toBe(true);
      expect(await isAllowed(creator, 'GET', path)).toBe(false);
      expect(await isAllowed(buyer, 'PATCH', path)).toBe(false);
      expect(await isAllowed(buyer, 'DELETE', path)).toBe(false);
      await db.doc(path).delete();
      expect(await isAllowed(buyer, 'PATCH', path)).toBe(false);
    }
  });

  test('open the text to a buyer, also once it is repriced and deleted', async () => {
    const text = paths.chunk(work.id, 1, 0);
    expect(await isAllowed(buyer, 'GET', text)).toBe(false);

    await addUnlock(buyer, work);
    await changeWork({ pointPrice: 900, status: 'deleted' });

    expect(await isAllowed(buyer, 'GET', text)).toBe(true);
    expect(await isAllowed(await addUser(), 'GET', text)).toBe(false);
  });
});
