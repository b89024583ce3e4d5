import { planPage } from '@meguri/domain/imagePlan';
import { toRendition } from '@meguri/domain/workContent';
import fc from 'fast-check';
import {
  filesAhead,
  offsetOf,
  placeAt,
  progressOf,
  settledPlace,
  startingPlace,
  tilesOf,
  toColumn,
} from '../ImageReaderTransform';

const FRAME = { width: 400, height: 800 };
const PAGE = { width: 800, height: 1_200 };
const STRIP = { width: 800, height: 20_000 };

/** Their files are named `<page>.<slice>`. */
function pagesOf(sizes) {
  return sizes.map((size, order) => {
    const stored = plan =>
      toRendition(
        plan,
        plan.cuts.map((_, slice) => `${order}.${slice}`),
      );
    const { view, full } = planPage(size);
    return { ...stored(view), full: full && stored(full), order };
  });
}

const anySize = fc.record({
  width: fc.integer({ min: 50, max: 3_000 }),
  height: fc.integer({ min: 50, max: 30_000 }),
});
const anyColumn = fc
  .tuple(fc.array(anySize, { minLength: 1 }), fc.double({ min: 320, max: 640, noNaN: true }))
  .map(([sizes, width]) => toColumn(pagesOf(sizes), width));

test.each(['view', 'full'])('the %s files of any column meet edge to edge', size => {
  fc.assert(
    fc.property(anyColumn, column => {
      const tiles = tilesOf(column, size);
      expect([0, ...tiles.map(tile => tile.top + tile.height)]).toEqual([
        ...tiles.map(tile => tile.top),
        column.height,
      ]);
    }),
  );
});

test('the top of every page, and the end, is found again from its offset', () => {
  fc.assert(
    fc.property(anyColumn, column => {
      for (let page = 0; page <= column.rows.length; page += 1) {
        const place = { page, within: 0 };
        expect(placeAt(column, offsetOf(column, place))).toEqual(place);
      }
    }),
  );
});

test('the four files after the one on screen are preloaded, across slices and pages', () => {
  const pages = pagesOf([PAGE, STRIP, PAGE, PAGE, PAGE]);
  expect(filesAhead(pages, { page: 0, within: 0 })).toEqual(['1.0', '1.1', '1.2', '1.3']);
  expect(filesAhead(pages, { page: 1, within: 0.5 })).toEqual(['1.3', '1.4', '2.0', '3.0']);
  expect(filesAhead(pages, { page: 3, within: 0 })).toEqual(['4.0']);
  expect(filesAhead(pages, { page: 5, within: 0 })).toEqual([]);
});

test('progress counts a whole page at once, and a long one as it scrolls', () => {
  const [page, strip] = pagesOf([PAGE, STRIP]);
  const progress = (shown, within) =>
    progressOf(toColumn([shown], FRAME.width), { page: shown.order, within }, FRAME, 2);
  expect(progress(page, 0)).toBe(0.5);
  expect(progress(strip, 0.42)).toBe(0.75);
  expect(progress(strip, 0.92)).toBe(1);
});

test.each([
  ['where it was left', 3, undefined, { page: 3, within: 0.4 }],
  ['at the page asked for', 3, 1, { page: 1, within: 0 }],
  ['where it was left within the page asked for', 3, 3, { page: 3, within: 0.4 }],
  ['afresh once it was finished', 5, undefined, { page: 0, within: 0 }],
  ...[NaN, -1, 1.5, 5].map(bad => [
    `as left if page ${bad} is asked`,
    3,
    bad,
    { page: 3, within: 0.4 },
  ]),
])('a work opens %s', (_, savedPage, asked, place) => {
  expect(startingPlace({ page: savedPage, within: 0.4 }, asked, 5)).toEqual(place);
});

test.each([
  ['at the top of its last page', 0, { page: 1, within: 0 }],
  ['with the end panel still below the screen', 0.3, { page: 1, within: 0.3 }],
  ['in view of the end panel', 0.4, { page: 2, within: 0 }],
  ['a few pixels short of its end', 0.99, { page: 2, within: 0 }],
])('a strip left %s, at %d of that page, counts as at %j', (_, within, place) => {
  const strip = toColumn(pagesOf([PAGE, PAGE]), FRAME.width);
  expect(settledPlace(strip, { page: 1, within }, FRAME)).toEqual(place);
});
