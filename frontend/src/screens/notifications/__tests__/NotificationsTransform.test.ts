import { range } from 'es-toolkit';
import { badgeText, joinLive, mayHaveGap, parsePayload } from '../NotificationsTransform';

/** Newest first: each is numbered by its time. */
const between = (newest, oldest) =>
  range(newest, oldest - 1, -1).map(time => ({ id: `n${time}`, createdAt: time, readAt: null }));

test('arrivals join the fetched pages without a repeat or a loss', () => {
  expect(joinLive(between(45, 26), between(40, 1))).toEqual(between(45, 1));
});

test('a thread with a new reply moves to the top', () => {
  const renewed = { id: 'n1', createdAt: 41, readAt: null };

  expect(joinLive([renewed, ...between(40, 22)], between(40, 1))).toEqual([
    renewed,
    ...between(40, 2),
  ]);
});

test('a deleted notification leaves, although a fetched page still holds it', () => {
  expect(joinLive(between(39, 20), between(40, 1))).toEqual(between(39, 1));
  expect(joinLive(between(3, 2), between(3, 1))).toEqual(between(3, 2));
});

test('more arrivals than are watched call for a new fetch', () => {
  expect(mayHaveGap(between(61, 42), between(40, 21))).toBe(true);
  expect(mayHaveGap(between(25, 6), [])).toBe(true);
  expect(mayHaveGap(between(59, 40), between(40, 21))).toBe(false);
  expect(mayHaveGap(between(5, 1), [])).toBe(false);
});

test('the badge counts to nine', () => {
  expect([0, 1, 9, 10].map(badgeText)).toEqual([undefined, '1', '9', '9+']);
});

test.each(['', 'not json', '{"type":"of_a_later_version","id":"a","userId":"b"}'])(
  'the push payload %j opens nothing',
  payload => {
    expect(parsePayload(payload)).toBeNull();
  },
);
