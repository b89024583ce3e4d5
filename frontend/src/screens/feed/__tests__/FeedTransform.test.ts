import { range, sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { drawFirstPage, drawPage, PAGE_SIZE } from '../FeedTransform';

// Few enough keys that some works share one.
const aKey = fc.nat(99).map(hundredths => hundredths / 100);
const someWorks = fc
  .array(fc.record({ randKey: aKey, isShown: fc.boolean() }), { maxLength: 150, size: 'max' })
  .map(works => works.map((work, index) => ({ ...work, id: String(index).padStart(3, '0') })));

/** Answers as Firestore would. */
function ringOf(works) {
  const isPast = (work, { randKey, id }) =>
    work.randKey > randKey || (work.randKey === randKey && work.id > id);
  return {
    accepts: work => work.isShown,
    read: jest.fn(async ({ start, hasWrapped, after }, count) =>
      sortBy(works, ['randKey', 'id'])
        .filter(work => work.randKey < start === hasWrapped && (!after || isPast(work, after)))
        .slice(0, count),
    ),
  };
}

const evenRing = size =>
  ringOf(range(size).map(at => ({ id: `work-${at}`, randKey: at / size, isShown: true })));

test('a lap shows every accepted work once, in ring order, in full pages', () =>
  fc.assert(
    fc.asyncProperty(someWorks, aKey, async (works, start) => {
      const ring = ringOf(works);
      const pages = [await drawFirstPage(ring, { start, notFirstId: null })];
      while (pages.at(-1).next) {
        expect(pages.at(-1).items).toHaveLength(PAGE_SIZE);
        pages.push(await drawPage(ring, pages.at(-1).next));
      }

      const inOrder = sortBy(works, [work => work.randKey < start, 'randKey', 'id']);
      expect(pages.flatMap(page => page.items)).toEqual(inOrder.filter(work => work.isShown));
    }),
    { seed: 20, numRuns: 60 },
  ));

test('a shuffle begins with another work whenever there is one', async () => {
  const idsAfterRepeat = async size => {
    const { items } = await drawFirstPage(evenRing(size), { start: 0, notFirstId: 'work-0' });
    return items.map(work => work.id);
  };

  expect(await idsAfterRepeat(2)).toEqual(['work-1', 'work-0']);
  expect(await idsAfterRepeat(1)).toEqual(['work-0']);
});

test('a ring that filters have emptied is given up after about a thousand works', async () => {
  const ring = { ...evenRing(10_000), accepts: () => false };

  expect(await drawFirstPage(ring, { start: 0.5, notFirstId: null })).toEqual({
    items: [],
    next: null,
  });
  expect(sumBy(ring.read.mock.calls, ([, count]) => count)).toBe(1_120);
});

test('a page is still filled where filters leave one work in 200', async () => {
  const ring = { ...evenRing(5_000), accepts: work => work.id.split('-')[1] % 200 === 0 };

  const { items } = await drawFirstPage(ring, { start: 0, notFirstId: null });

  expect(items).toHaveLength(PAGE_SIZE);
});

test('a page that nothing thins costs one read of twenty, however large the ring', async () => {
  const ring = evenRing(10_000);

  await drawFirstPage(ring, { start: 0.5, notFirstId: null });

  expect(ring.read.mock.calls.map(([, count]) => count)).toEqual([PAGE_SIZE]);
});
