import { LIMITS } from '@meguri/domain/limits';
import { convert, stringToCode } from 'encoding-japanese';
import fc from 'fast-check';
import { appendText, changePart, insertMarkup } from '../text/BodyTransform';
import { pickText } from '../text/ImportService';
import { toImportedText } from '../text/ImportTransform';

const TEXT = '　その人々《ひとびと》は、\n\n「帰ろう」と言った。 It was 5 pm.\n';

const ENCODINGS = {
  'UTF-8': text => Buffer.from(text),
  'UTF-8 with a BOM': text => Buffer.from(`\uFEFF${text}`),
  'UTF-16 LE': text => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16 BE': text => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  Shift_JIS: text => convert(stringToCode(text), 'SJIS', 'UNICODE'),
};

test.each(Object.keys(ENCODINGS))('a file in %s gives the same text with any line ends', name => {
  for (const lineEnd of ['\n', '\r\n', '\r']) {
    const bytes = Uint8Array.from(ENCODINGS[name](TEXT.replaceAll('\n', lineEnd)));

    expect(toImportedText(bytes)).toBe(TEXT);
  }
});

test('a file is taken up to the limit in characters, whatever its bytes', () => {
  expect(toImportedText(Buffer.from('𠮷'.repeat(LIMITS.body)))).toHaveLength(2 * LIMITS.body);
  expect(() => toImportedText(Buffer.from('a'.repeat(LIMITS.body + 1)))).toThrow('textLength');
});

test('an empty file and a word processor file are refused', () => {
  expect(() => toImportedText(new Uint8Array())).toThrow('textFormat');
  expect(() => toImportedText(Buffer.from('PK\x03\x04\x14\0\x06\0\b\0\0\0'))).toThrow('textFormat');
});

test('UTF-16 with no byte order mark is refused where it would be misread', () => {
  const indented = Buffer.from(TEXT, 'utf16le');

  expect(() => toImportedText(indented)).toThrow('textFormat');
  expect(() => toImportedText(indented.swap16())).toThrow('textFormat');
  expect(toImportedText(Buffer.from('海が見えた。\n朝', 'utf16le'))).toBe('海が見えた。\n朝');
});

test('a file that cannot fit is refused without being read', async () => {
  const localFiles = { read: jest.fn(), discard: jest.fn() };
  const filePicker = { pickTextFile: async () => ({ uri: 'file', bytes: 1e9 }) };

  await expect(pickText({ filePicker, localFiles })).rejects.toThrow('textLength');

  expect(localFiles.read).not.toHaveBeenCalled();
  expect(localFiles.discard).toHaveBeenCalledWith('file');
});

test('typing never splits a part, and a paste loses nothing', () => {
  const line = fc.string({ unit: 'grapheme', maxLength: 30 });
  fc.assert(
    fc.property(line, fc.nat(1_500), (words, lines) => {
      const typed = `${words}\n`.repeat(lines);

      expect(changePart(['a', '', 'z'], 1, typed).join('')).toBe(`a${typed}z`);
      expect(changePart([typed], 0, `${typed}あ`)).toEqual([`${typed}あ`]);
    }),
    { seed: 3, numRuns: 30 },
  );
});

test('an appended file starts on a line of its own', () => {
  expect(appendText(['一'], '二')).toEqual(['一\n二']);
  expect(appendText(['一\n'], '二')).toEqual(['一\n二']);
});

test.each([
  ['ruby', 1, 3, 'あ｜漢字《^》い'],
  ['ruby', 1, 1, 'あ｜^《》漢字い'],
  ['emphasis', 1, 3, 'あ《《漢字》》^い'],
  ['chapter', 1, 3, 'あ[chapter:漢字]^い'],
  ['pageBreak', 1, 3, 'あ漢字\n[newpage]\n^い'],
])('%s on %d–%d gives %s, with ^ for the caret', (kind, start, end, expected) => {
  const { text, caret } = insertMarkup('あ漢字い', { start, end }, kind);

  expect(`${text.slice(0, caret)}^${text.slice(caret)}`).toBe(expected);
});
