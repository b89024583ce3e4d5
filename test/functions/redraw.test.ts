import { paths } from '@meguri/domain/paths';
import { addUser, addWorks, db, emptyDatabase, setAll, stored, storedIn } from '../support/backend';
import { fireSchedule } from '../support/callAs';

let works;
beforeEach(async () => {
  await emptyDatabase();
  works = await addWorks(await addUser(), 41);
});

test('the daily redraw spaces the published works evenly, and leaves the others alone', async () => {
  const [hidden] = works;
  await db.doc(paths.work(hidden.id)).update({ status: 'hidden' });

  await fireSchedule('redrawKeys');

  const published = await storedIn(paths.works, 'status', 'published');
  const keys = published.map(work => work.randKey).sort((a, b) => a - b);
  expect(keys).toHaveLength(40);
  keys.slice(1).forEach((key, index) => expect(key - keys[index]).toBeCloseTo(1 / 40, 9));
  expect((await stored(paths.work(hidden.id))).randKey).toBe(hidden.randKey);
});

test('a redraw that was cut off finishes its own plan, past works that have gone', async () => {
  const keys = [
    { id: 'gone', randKey: 0.5 },
    { id: works[0].id, randKey: 0.25 },
  ];
  await setAll([
    [paths.redraw, { works: 41 }],
    [`${paths.redrawPages}/last`, { keys }],
  ]);

  await fireSchedule('redrawKeys');

  expect((await stored(paths.work(works[0].id))).randKey).toBe(0.25);
  expect((await stored(paths.work(works[1].id))).randKey).toBe(works[1].randKey);
  expect(await stored(paths.work('gone'))).toBeUndefined();
  expect(await stored(paths.redraw)).toBeUndefined();
});
