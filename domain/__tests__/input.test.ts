import fc from 'fast-check';
import { workFields } from '../../test/support/workFields';
import { normalizeEmail, parseTags, parseTypedNumber, toSearchKey } from '../text/normalize';
import { profileFieldsSchema } from '../user';
import { workFieldsSchema } from '../work';

const problemsOf = (schema, value) =>
  schema.safeParse(value).error?.issues.map(issue => issue.message) ?? [];

describe('typed input', () => {
  test('tags fold width and case, and split at any separator', () => {
    expect(parseTags('＃ＡＲＴ　art　ｲﾗｽﾄ、イラスト')).toEqual(['art', 'イラスト']);
  });

  test.each(['10000', '１０，０００', '¥10,000', '￥10,000', '10,000円', ' 10 000 ', '1万円'])(
    '%j is 10000',
    typed => expect(parseTypedNumber(typed)).toBe(10_000),
  );

  test.each(['', 'abc', '1,5', '1.5', '-1', '1e3', '0x10'])('%j is no whole number', typed =>
    expect(parseTypedNumber(typed)).toBeNaN(),
  );

  test('any amount reads back from the way it is shown', () => {
    const yen = new Intl.NumberFormat('ja', { style: 'currency', currency: 'JPY' });
    fc.assert(
      fc.property(fc.nat(), amount => {
        expect(parseTypedNumber(yen.format(amount))).toBe(amount);
      }),
      { seed: 1 },
    );
  });

  test('an email loses its spaces and capitals', () => {
    expect(normalizeEmail(' A@Example.com ')).toBe('a@example.com');
  });

  test('search keys ignore width, case and kana', () => {
    expect(toSearchKey(' ﾈｺ　ＡＲＴ')).toBe(toSearchKey('ねこ art'));
  });
});

describe('a profile', () => {
  const { handle, displayName } = profileFieldsSchema.shape;

  test.each([
    ['@Yuki_01 ', 'yuki_01'],
    ['__x__', '__x__'],
    ['＠ｙｕｋｉ', 'yuki'],
  ])('takes the handle %j as %j', (typed, stored) => expect(handle.parse(typed)).toBe(stored));

  test.each([
    ['ab', 'tooShort:3'],
    ['a'.repeat(21), 'tooLong:20'],
    ['ゆきゆき', 'handleCharacters'],
  ])('refuses the handle %j', (typed, why) => expect(problemsOf(handle, typed)).toEqual([why]));

  test('counts a name in code points', () => {
    expect(problemsOf(displayName, '𠮷'.repeat(30))).toEqual([]);
    expect(problemsOf(displayName, '𠮷'.repeat(31))).toEqual(['tooLong:30']);
  });
});

describe("a work's fields", () => {
  test('need a usage scope when downloads are allowed', () => {
    const fields = workFields({ genre: 'photo', allowDownload: true });
    expect(problemsOf(workFieldsSchema, fields)).toEqual(['usageScopeRequired']);
  });

  test('lose the options that do not apply', () => {
    const poem = workFields({ genre: 'poem', allowDownload: true, direction: 'rtl' });
    const photo = workFields({ genre: 'photo', usageScope: 'commercial_ok' });

    expect(workFieldsSchema.parse(poem)).toMatchObject({
      allowDownload: false,
      direction: 'horizontal',
    });
    expect(workFieldsSchema.parse(photo)).toMatchObject({ usageScope: null, direction: 'ltr' });
  });
});
