import { shortfallOf } from '@meguri/domain/account';
import { PURCHASE_STATUSES } from '@meguri/domain/points';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { advancePurchase, standingAfter } from '../bookkeeping';

const NOTHING = { pointBalance: 0, debt: 0 };
const amount = fc.integer({ min: 1, max: 10_000 });
const ledger = fc.array(fc.integer({ min: -10_000, max: 10_000 }), { maxLength: 40 });
const storeReports = fc.array(fc.constantFrom(...PURCHASE_STATUSES), { minLength: 1 });

const forAll = (...property) => fc.assert(fc.property(...property), { seed: 5, numRuns: 500 });

function book(reports, points) {
  let status;
  const entries = reports.map(reported => {
    const step = advancePurchase(status, reported, points);
    status = step.status;
    return step.delta;
  });
  return { status, entries: entries.filter(delta => delta !== 0) };
}

test('after any entries, balance less debt is their sum, and the smaller of the two is 0', () => {
  forAll(ledger, deltas => {
    const { pointBalance, debt } = deltas.reduce(standingAfter, NOTHING);

    expect(pointBalance - debt).toBe(sum(deltas));
    expect(Math.min(pointBalance, debt)).toBe(0);
  });
});

test('a refund of spent points becomes a debt that the next credits repay', () => {
  const refunded = [500, -400, -500].reduce(standingAfter, NOTHING);

  expect(refunded).toEqual({ pointBalance: 0, debt: 400 });
  expect(standingAfter(refunded, 100)).toEqual({ pointBalance: 0, debt: 300 });
  expect(standingAfter(refunded, 1_000)).toEqual({ pointBalance: 600, debt: 0 });
});

test('the shortfall is the least credit that pays a price', () => {
  forAll(ledger, amount, (deltas, price) => {
    const standing = deltas.reduce(standingAfter, NOTHING);
    const shortfall = shortfallOf(standing, price);

    expect(standingAfter(standing, shortfall).pointBalance).toBe(
      Math.max(price, standing.pointBalance),
    );
  });
});

test('a purchase is credited at most once, and taken back only after that', () => {
  forAll(storeReports, amount, (reports, points) => {
    expect([[], [points], [points, -points]]).toContainEqual(book(reports, points).entries);
  });
});

test('the buyer keeps the points exactly when a purchase was paid and never refunded', () => {
  forAll(storeReports, amount, (reports, points) => {
    const isKept = reports.includes('paid') && !reports.includes('refunded');

    expect(sum(book(reports, points).entries)).toBe(isKept ? points : 0);
  });
});

test('a purchase ends in the same status in whatever order its reports arrive', () => {
  const twoOrders = storeReports.chain(reports =>
    fc.tuple(fc.constant(reports), fc.shuffledSubarray(reports, { minLength: reports.length })),
  );
  forAll(twoOrders, ([reports, shuffled]) => {
    expect(book(shuffled, 100).status).toBe(book(reports, 100).status);
  });
});
