import { toDownloads } from '../DownloadTransform';
import { readingMinutes } from '../WorkTransform';

const aPage = (order, fields) => ({
  order,
  blobPath: 'view',
  moreSlices: [],
  full: null,
  ...fields,
});

test.each([
  ['[a] 1/2 🐇?', 'a_1_2-01'],
  ['../../夜の海', '夜の海-01'],
  ['🐇', 'meguri-01'],
  ['𠮷'.repeat(100), `${'𠮷'.repeat(50)}-01`],
])('the title %s is saved under a safe name', (title, name) => {
  expect(toDownloads(title, [aPage(0)])).toEqual([{ blobPath: 'view', name }]);
});

test('a download takes the full size, and numbers the slices of a strip', () => {
  const full = { blobPath: 'top', moreSlices: ['bottom'] };

  expect(toDownloads('Strip', [aPage(9, { full })])).toEqual([
    { blobPath: 'top', name: 'Strip-10-01' },
    { blobPath: 'bottom', name: 'Strip-10-02' },
  ]);
});

test('reading time follows the language, and is never under a minute', () => {
  expect(readingMinutes({ length: 13_000, excerpt: 'ある日の暮方の事である。' })).toBe(26);
  expect(readingMinutes({ length: 13_000, excerpt: 'It was evening.' })).toBe(10);
  expect(readingMinutes({ length: 17, excerpt: '古池や' })).toBe(1);
});
