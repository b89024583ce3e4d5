import { DEFAULT_FILTERS } from '@meguri/domain/filters';
import { range } from 'es-toolkit';
import { muteFormSchema, muting } from '../FiltersTransform';

const problemOf = (muted, tags) =>
  muteFormSchema(muted).safeParse({ tags }).error?.issues[0].message;

test('a tag is muted once, whatever its width, case or kana', () => {
  const { tags } = muteFormSchema([]).parse({ tags: '＃ＡＲＴ\u3000art ﾈｺ、いぬ' });

  const { mutedTags } = muting(tags)({ ...DEFAULT_FILTERS, mutedTags: ['ねこ'] });

  expect(mutedTags).toEqual(['ねこ', 'art', 'いぬ']);
});

test('the form holds the limits on a tag and on their number', () => {
  const muted = range(99).map(String);

  expect(problemOf(muted, `${'𠮷'.repeat(30)} 7`)).toBeUndefined();
  expect(problemOf(muted, 'one two')).toBe('tooManyTags:100');
  expect(problemOf([], '𠮷'.repeat(31))).toBe('tagTooLong:30');
  expect(problemOf([], ' # ')).toBe('required');
});
