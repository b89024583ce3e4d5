import { range } from 'es-toolkit';
import { fitCache } from '../fitCache';

const aQuery = (age, data) => ({ queryHash: `age ${age}`, state: { data, dataUpdatedAt: -age } });

test('a full cache keeps what is on screen, then the newest that fit', () => {
  const queries = range(10).map(age => aQuery(age, 'あ'.repeat(190_000)));

  const kept = fitCache(queries, hash => hash === 'age 9');

  expect(kept.map(query => query.queryHash)).toEqual(['age 9', 'age 0', 'age 1']);
  expect(Buffer.byteLength(JSON.stringify(kept))).toBeLessThan(2_000_000);
});

test('a list keeps its first page, and a failed refresh keeps the last answer', () => {
  const list = aQuery(0, { pages: ['first', 'second'], pageParams: [null, 'cursor'] });
  Object.assign(list.state, { status: 'error', error: new Error('unreachable') });

  const [{ state }] = fitCache([list], () => false);

  expect(state).toMatchObject({ status: 'success', error: null });
  expect(state.data).toEqual({ pages: ['first'], pageParams: [null] });
});
