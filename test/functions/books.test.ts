import { paths } from '@meguri/domain/paths';
import { chunk, range, sum, sumBy } from 'es-toolkit';
import seedrandom from 'seedrandom';
import { confirmPurchase } from '../../functions/src/points/confirmPurchase';
import { addUser, addWorks, storedIn } from '../support/backend';
import { addUnlock, booksOf, checkOut, haveStore, ordersOf, shopServer } from '../support/points';

const POINTS = { points_100: 100, points_500: 500 };

test('300 mixed purchases, unlocks, refunds and repeats, 20 at once, leave the books balanced', async () => {
  const random = seedrandom('books');
  const oneOf = items => items[Math.floor(random() * items.length)];
  const users = await Promise.all(range(8).map(() => addUser()));
  const shelves = await Promise.all(
    users.map((user, index) => addWorks(user, 6, { pointPrice: 60 + 45 * index })),
  );

  const orders = [];
  const report = async ({ user, purchase }) =>
    confirmPurchase(shopServer, user.uid, await purchase);

  // Each kind draws its choices at once, so that the run does not depend on timing.
  const buy = () => {
    const [user, packId] = [oneOf(users), oneOf(Object.keys(POINTS))];
    const status = oneOf(['paid', 'paid', 'paid', 'paid', 'pending', 'failed']);
    const order = { user, purchase: checkOut(user, packId, status) };
    orders.push(order);
    return () => report(order);
  };
  const unlock = () => {
    const [user, work] = [oneOf(users), oneOf(oneOf(shelves))];
    return () => addUnlock(user, work);
  };
  const refund = () => {
    const { purchase } = oneOf(orders);
    return async () => haveStore('refund', await purchase);
  };
  const steps = [buy()];
  const repeat = () => oneOf(steps.slice(-30));
  while (steps.length < 300) {
    steps.push(oneOf([buy, buy, unlock, unlock, unlock, refund, repeat, repeat])());
  }

  const refusals = new Set();
  for (const together of chunk(steps, 20)) {
    await Promise.all(together.map(step => step().catch(error => refusals.add(error.message))));
  }

  expect([...refusals].sort()).toEqual(['balanceTooLow', 'notForSale']);
  const unlocks = (
    await Promise.all(users.map(({ uid }) => storedIn(paths.unlocks, 'userId', uid)))
  ).flat();
  expect(unlocks.length).toBeGreaterThan(30);
  const pointsOf = matches => sumBy(unlocks.filter(matches), ({ points }) => points);

  for (const [index, user] of users.entries()) {
    const { pointBalance, debt, ledger } = await booksOf(user);
    const paid = ordersOf(user).filter(({ status }) => status === 'paid');
    const bought = sumBy(paid, ({ packId }) => POINTS[packId]);
    const spent = pointsOf(({ userId }) => userId === user.uid);
    const earned = pointsOf(({ workId }) => shelves[index].some(({ id }) => id === workId));

    expect(pointBalance - debt).toBe(sum(ledger));
    expect(Math.min(pointBalance, debt)).toBe(0);
    expect(sum(ledger)).toBe(bought - spent + earned);
  }
}, 180_000);
