import { jobFieldsSchema, messageTextSchema, stateOfJob } from '../job';

const TODAY = '2027-03-31';
const TYPED = { genre: 'poem', title: 'A', description: '', budgetYen: '5000', deadline: TODAY };

const check = change => jobFieldsSchema(() => TODAY).safeParse({ ...TYPED, ...change });

test.each([
  ['１０，０００', 10_000],
  ['¥10,000', 10_000],
  ['1000', 1_000],
  ['1,000万円', 10_000_000],
])('a budget of %s is %d yen', (budgetYen, yen) => {
  expect(check({ budgetYen }).data.budgetYen).toBe(yen);
});

test.each([
  ['tooSmall:1000', { budgetYen: '999' }],
  ['tooLarge:10000000', { budgetYen: '10,000,001' }],
  ['notANumber', { budgetYen: '1500.5' }],
  ['notANumber', { budgetYen: '' }],
  ['required', { title: '\u3000' }],
  ['tooLong:100', { title: '𠮷'.repeat(101) }],
  ['tooLong:2000', { description: '𠮷'.repeat(2001) }],
  ['required', { deadline: '' }],
  ['deadlinePast', { deadline: '2027-03-30' }],
])('a request is refused with %s', (problem, change) => {
  expect(check(change).error.issues.map(issue => issue.message)).toEqual([problem]);
});

test('a form left open past midnight no longer takes yesterday', () => {
  let today = TODAY;
  const schema = jobFieldsSchema(() => today);
  expect(schema.safeParse(TYPED).success).toBe(true);

  today = '2027-04-01';
  expect(schema.safeParse(TYPED).success).toBe(false);
});

test.each([
  ['open', TODAY, 'open'],
  ['open', '2027-03-30', 'overdue'],
  ['closed', '2027-03-30', 'closed'],
])('a request that is %s and due %s counts as %s', (status, deadline, state) => {
  expect(stateOfJob({ status, deadline }, TODAY)).toBe(state);
});

test('a message has 1 to 2,000 characters', () => {
  const fits = text => messageTextSchema.safeParse(text).success;
  expect([' \n\u3000', '𠮷'.repeat(2000), '𠮷'.repeat(2001)].map(fits)).toEqual([
    false,
    true,
    false,
  ]);
});
