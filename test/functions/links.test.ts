import { LIMITS } from '@meguri/domain/limits';
import { paths } from '@meguri/domain/paths';
import { range, sortBy } from 'es-toolkit';
import { addUser, addWork, eventually, setAll, stored, storedIn } from '../support/backend';
import { callAs } from '../support/callAs';

let creator;
let works;
beforeEach(async () => {
  creator = await addUser();
  works = {};
  for (const title of 'ABCD') {
    works[title] = await addWork(creator, { title });
  }
});

const link = (from, to) =>
  callAs(creator, 'setNextPart', { workId: works[from].id, nextWorkId: works[to]?.id ?? null });

/** The titles of the series that a work is in, after checking that its links say the same. */
async function seriesOf(title) {
  const { seriesId } = await stored(paths.work(works[title].id));
  const parts = sortBy(await storedIn(paths.works, 'seriesId', seriesId), ['seriesOrder']);
  for (const [index, { id }] of parts.entries()) {
    const links = await storedIn(paths.links(id), 'kind', 'next');
    expect(links.map(({ toWorkId }) => toWorkId)).toEqual(
      parts.slice(index + 1, index + 2).map(next => next.id),
    );
  }
  return parts.map(part => part.title).join('');
}

test('series join in order, a repeat changes nothing, and a split makes two', async () => {
  await link('C', 'D');
  await link('A', 'B');
  await link('B', 'C');
  await link('B', 'C');
  expect(await seriesOf('A')).toBe('ABCD');

  await link('B', null);
  expect([await seriesOf('A'), await seriesOf('D')]).toEqual(['AB', 'CD']);
});

test('a part has one next and one previous, by the same creator, and no loops', async () => {
  works.foreign = await addWork(await addUser());
  await link('A', 'B');
  await link('B', 'C');

  await expect(link('A', 'D')).rejects.toThrow('seriesTaken');
  await expect(link('D', 'B')).rejects.toThrow('seriesTaken');
  await expect(link('C', 'A')).rejects.toThrow('seriesLoop');
  await expect(link('D', 'D')).rejects.toThrow('seriesLoop');
  await expect(link('C', 'foreign')).rejects.toThrow('notAllowed');
  await expect(link('foreign', 'A')).rejects.toThrow('notAllowed');
  expect(await seriesOf('A')).toBe('ABC');
});

test('deleting a part closes the gap', async () => {
  await link('A', 'B');
  await link('B', 'C');

  await callAs(creator, 'deleteWork', { workId: works.B.id });

  await eventually(async () => expect(await seriesOf('A')).toBe('AC'));
});

test('related links past the limit are taken away, newest first', async () => {
  const targets = range(LIMITS.relatedLinks + 1).map(index => `target-${index}`);

  await setAll(
    targets.map((toWorkId, index) => [
      paths.link(works.A.id, toWorkId),
      { toWorkId, kind: 'related', createdAt: new Date(index) },
    ]),
  );

  await eventually(async () => {
    const kept = await storedIn(paths.links(works.A.id));
    expect(kept.map(({ toWorkId }) => toWorkId)).toEqual(targets.slice(0, LIMITS.relatedLinks));
  });
});
