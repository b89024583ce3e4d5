import { range } from 'es-toolkit';
import { findArrivals, toRows, WATCHED_MESSAGES } from '../ThreadTransform';

const message = (id, createdAt = id) => ({ id: String(id), senderId: 'a', text: '', createdAt });
const newest = (last, count) => range(count).map(back => message(last - back));

test('new messages join the known ones when the two overlap', () => {
  expect(findArrivals(newest(30, 20), newest(32, WATCHED_MESSAGES))).toEqual(newest(32, 2));
  expect(findArrivals([], newest(1, 1))).toEqual(newest(1, 1));
});

test('a watcher that lags behind the pages adds nothing', () => {
  expect(findArrivals(newest(60, 20), newest(45, WATCHED_MESSAGES))).toEqual([]);
});

test('more new messages than are watched count as a gap', () => {
  expect(findArrivals(newest(30, 20), newest(50, WATCHED_MESSAGES))).toBe('gap');
});

test('a message that has arrived shows once, even while the outbox still holds it', () => {
  const unsent = [message(1), message(2), message(3)];

  const rows = toRows([message(1)], unsent, [message(3)]);

  expect(rows.map(row => `${row.id} ${row.state}`)).toEqual(['3 sending', '2 failed', '1 sent']);
});

test('the first message of each local day starts it', () => {
  const sent = ['04-01T00:01', '03-31T23:59', '03-31T00:01'].map((time, id) =>
    message(id, new Date(`2027-${time}`).getTime()),
  );

  expect(toRows(sent, [], []).map(row => row.startsDay)).toEqual([true, false, true]);
});
