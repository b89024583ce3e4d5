import { toOutline } from '@meguri/domain/text/outline';
import fc from 'fast-check';
import firstRelease from '../../../../../test/fixtures/firstRelease.json';
import textLandmarks from '../../../../../test/fixtures/textLandmarks.json';
import { setColumns } from '../../../shared/components/prose/layout/columns';
import { chunksNear, percentAt, toBook } from '../BookTransform';
import { findLandmark, toLandmark } from '../LandmarkTransform';
import { openAt, paginate } from '../PageTransform';
import { BOOKMARKS } from '../useBookmark';

fc.configureGlobal({ seed: 20270107, numRuns: 200 });

const BLOCKS = ['短い\n', `${'長'.repeat(45)}\n`, '\n', '[newpage]\n', '[chapter:章]\n'];
const anyReading = fc
  .record({
    chunks: fc.array(fc.constantFrom(...BLOCKS), { minLength: 1, maxLength: 40, size: 'max' }),
    place: fc.nat(),
    columnsPerPage: fc.integer({ min: 1, max: 9 }),
  })
  .map(({ chunks, place, columnsPerPage }) => {
    const book = toBook(toOutline(chunks));
    const position = place % book.length;
    const byChunk = chunks.map((source, order) => setColumns(source, 10, book.chunkStarts[order]));
    const columns = byChunk.flat();
    const opened = openAt(columns, book, position, columnsPerPage);
    const paging = { ...opened, columnsPerPage, hasEarlier: false, hasLater: false };
    return { book, position, byChunk, columns, paging, pages: paginate(columns, paging) };
  });

const printed = columns => columns.filter(column => column.text !== '');

describe('pages', () => {
  test('hold every column once and in order, from wherever a reading begins', () => {
    fc.assert(
      fc.property(anyReading, ({ columns, pages }) => {
        expect(printed(pages.flatMap(page => page.columns))).toEqual(printed(columns));
      }),
    );
  });

  test('are neither blank nor overfull, and a chapter starts one', () => {
    fc.assert(
      fc.property(anyReading, ({ pages, paging }) => {
        const faulty = pages.filter(
          ({ columns }) =>
            printed(columns).length === 0 ||
            columns.length > paging.columnsPerPage ||
            columns.slice(1).some(column => column.kind !== 'line'),
        );
        expect(faulty).toEqual([]);
      }),
    );
  });

  test('open on the column that holds the position', () => {
    fc.assert(
      fc.property(anyReading, ({ columns, position, pages, paging }) => {
        const wanted = columns.find(c => c.start <= position && position < c.start + c.text.length);
        fc.pre(wanted !== undefined);
        expect(pages.find(page => page.number === paging.firstShown).columns).toContain(wanted);
      }),
    );
  });

  test('keep their number and their text when more chunks arrive', () => {
    fc.assert(
      fc.property(anyReading, fc.nat(150), ({ book, position, byChunk, pages, paging }, reach) => {
        const orders = chunksNear(book, position, reach);
        const some = paginate(
          orders.flatMap(order => byChunk[order]),
          { ...paging, hasEarlier: orders[0] > 0, hasLater: orders.at(-1) < byChunk.length - 1 },
        );
        expect(some).toEqual(some.map(({ number }) => pages.find(page => page.number === number)));
      }),
    );
  });
});

describe('a book', () => {
  const book = toBook({
    chunkLengths: Array(100).fill(5_000),
    chapters: [{ title: '二', chunk: 3, offset: 7 }],
  });

  test('places chapters by position', () => {
    expect(book.chapters).toEqual([{ title: '二', start: 15_007 }]);
  });

  test.each([
    [0, [0]],
    [282_500, [56]],
    [280_100, [55, 56]],
    [284_900, [56, 57]],
    [500_000, [99]],
  ])('needs at position %i only the chunks %j', (position, chunks) => {
    expect(chunksNear(book, position)).toEqual(chunks);
  });

  test('is at 100% only at its end', () => {
    expect([0, 280_000, 499_999, 500_000].map(at => percentAt(book, at))).toEqual([0, 56, 99, 100]);
  });
});

test.each([
  ['猫だ', 100, 101],
  ['猫だ', 120, 106],
  ['鳥だ', 100, undefined],
  ['', 100, undefined],
])('the quote %j, last seen at %i, is found at %s', (quote, position, found) => {
  const landmark = toLandmark(Array.from(quote));
  expect(findLandmark({ text: '𠮷猫だ。犬と猫だ', start: 100 }, { landmark, position })).toBe(
    found,
  );
});

test.each([
  ['firstRelease', firstRelease],
  ['textLandmarks', textLandmarks],
])('the bookmark stored in %s holds no words once read, and follows an edit', (_, { device }) => {
  const [saved] = BOOKMARKS.schema.parse(device['users/reader/textPlaces']);
  const opening = '書き足された𠮷田の前書き。\n';
  const text = `${opening}二\n海が見えた。\n三\n朝の駅に着いた。`;

  expect(JSON.stringify(saved)).not.toContain('海');
  expect(saved.position).toBe(10);
  expect(findLandmark({ text, start: 0 }, saved)).toBe(Array.from(opening).length);
});

test('a landmark in a refrain is found where it overlaps another', () => {
  const landmark = toLandmark(Array.from('ららら\n'.repeat(6)));
  const text = 'ららら\n'.repeat(20);

  expect(findLandmark({ text, start: 0 }, { landmark, position: 12 })).toBe(12);
});
