import { parseBlocks } from '@meguri/domain/text/blocks';
import { visibleText } from '@meguri/domain/text/tokens';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { setColumns } from '../layout/columns';
import { setRows } from '../layout/rows';

fc.configureGlobal({ seed: 20270107, numRuns: 200 });

const WORDS = [
  ...[
    '吾輩は',
    '猫である',
    '𠮷',
    '👨‍👩‍👧',
    'か\u3099',
    'ちょっとコーヒー',
    '第12話',
    '2024年',
    'a word ',
  ],
  ...[
    '｜人々《ひとびと》',
    '｜承《うけたまわ》る',
    '｜志《こころざし》',
    '《《本当》》',
    '｜magic《まほう》',
  ],
  ...['「そう」', '（注）', 'だ。', 'が、', 'えっ！？', 'ね……', 'あ――', '「だ。」', '\n　', '\n\n'],
];
const ODDITIES = [
  ...['《', '》', '｜', '。', '」', ' ', '\t', '\u200B', '[newpage]', '[chapter:とても長い第12章]'],
  ...[
    'x'.repeat(70),
    'ー'.repeat(50),
    `｜${'長'.repeat(60)}《ながい》`,
    `｜字《${'じ'.repeat(99)}》`,
  ],
];
const soupOf = pieces =>
  fc.string({ unit: fc.constantFrom(...pieces), maxLength: 40, size: 'max' });
const anyProse = soupOf(WORDS);
const anySource = fc.oneof(soupOf([...WORDS, ...ODDITIES]), fc.string({ unit: 'binary' }));
const anyMeasure = fc.integer({ min: 4, max: 42 });

const textsOf = lines => lines.map(line => line.text);
const formsOf = source =>
  setColumns(source, 40)[0].runs.map(({ glyphs, form }) => `${glyphs.join('')} ${form}`);

describe.each([
  ['rows', setRows, row => (row.segments ?? []).map(segment => segment.ruby)],
  ['columns', setColumns, column => column.rubyRuns.flatMap(run => run.glyphs)],
])('%s', (_, set, rubyOf) => {
  test('lose and repeat no character, and know where each line starts', () => {
    fc.assert(
      fc.property(anySource, anyMeasure, (source, measure) => {
        const visible = [...visibleText(source)];
        const lines = set(source, measure, 1_000);
        const quoted = lines.map(({ start, text }) =>
          visible.slice(start - 1_000, start - 1_000 + [...text].length).join(''),
        );
        expect(textsOf(lines).join('')).toBe(visible.join('').replaceAll('\n', ''));
        expect(quoted).toEqual(textsOf(lines));
      }),
    );
  });

  test('keep every reading whole', () => {
    fc.assert(
      fc.property(anySource, anyMeasure, (source, measure) => {
        const spans = parseBlocks(source).flatMap(block => block.spans ?? []);
        const readings = spans.map(span => span.ruby ?? '').join('');
        expect(set(source, measure).flatMap(rubyOf).join('')).toBe(readings);
      }),
    );
  });

  test('overrun the measure only by one hanging stop or space', () => {
    fc.assert(
      fc.property(anySource, anyMeasure, (source, measure) => {
        const overrunning = set(source, measure).filter(line => {
          const room = measure + (/[、。，． \u3000]$/.test(line.text) ? 1 : 0);
          return sumBy(line.runs ?? line.segments ?? [], part => part.size) > room + 0.001;
        });
        expect(overrunning).toEqual([]);
      }),
    );
  });

  test('never start with closing punctuation or a small kana, nor end with an opening bracket', () => {
    fc.assert(
      fc.property(anyProse, fc.integer({ min: 8, max: 42 }), (source, measure) => {
        const lines = textsOf(set(source, measure));
        expect(lines.filter(line => /^[、。」）！？…ーっょ]|[「（]$/.test(line))).toEqual([]);
      }),
    );
  });

  test.each([
    ['あいうえお。か', ['あいうえお。', 'か']],
    ['「あいうえ。」', ['「あいう', 'え。」']],
    ['あいうえ「お」', ['あいうえ', '「お」']],
    ['あいうえ……お', ['あいう', 'え……お']],
    ['あいその人々《ひとびと》', ['あいその', '人々']],
    ['猫と little dogs', ['猫と little ', 'dogs']],
    ['　一\n\n\n　　二', ['　一', '', '', '　　二']],
  ])('set %j in lines of five', (source, lines) => {
    expect(textsOf(set(source, 5))).toEqual(lines);
  });

  test('hold 600 short lines, and a paragraph of 11,000 characters', () => {
    expect(textsOf(set('はい\n'.repeat(600), 20))).toEqual(Array(600).fill('はい'));
    expect(textsOf(set('あ'.repeat(11_000), 20))).toEqual(Array(550).fill('あ'.repeat(20)));
  });
});

describe('English in rows', () => {
  test('is left to the platform to wrap', () => {
    const text = 'It was the best of times. '.repeat(10);
    expect(setRows(text, 19)).toEqual([{ kind: 'paragraph', start: 0, text }]);
  });

  test('is broken between words when it is too long for one view', () => {
    const lines = textsOf(setRows('wisdom '.repeat(2_000), 19));
    expect(new Set(lines)).toEqual(new Set(['wisdom '.repeat(4)]));
  });
});

describe('a column', () => {
  test.each([
    [
      '「あ、ん。」',
      ['「 turned', 'あ upright', '、 corner', 'ん upright', '。 corner', '」 turned'],
    ],
    ['ショー――', ['シ upright', 'ョ small', 'ー flipped', '―― turned']],
    ['3月12日!?', ['3月 upright', '12 fitted', '日 upright', '!? fitted']],
    ['2024年のiPhone 15', ['2024 sideways', '年の upright', 'iPhone 15 sideways']],
    ['I am 12—or so…', ['I am 12—or so… sideways']],
    ['I 《《am》》 a ｜cat《ねこ》!', ['I am a cat! sideways']],
    ['第《《1》》話とA', ['第1話とA upright']],
  ])('gives %j its vertical forms', (source, forms) => {
    expect(formsOf(source)).toEqual(forms);
  });

  test('centres ruby on its base', () => {
    expect(setColumns('その人々《ひとびと》', 20)[0].rubyRuns).toEqual([
      { glyphs: [...'ひとびと'], form: 'upright', offset: 2, size: 2, scale: 0.5 },
    ]);
  });

  test('starts on a whole square after Latin text and after long ruby', () => {
    fc.assert(
      fc.property(anyProse, anyMeasure, (source, measure) => {
        const runs = setColumns(source, measure).flatMap(column => column.runs);
        const isOffGrid = ({ offset }) => Math.abs(offset - Math.round(offset)) > 0.001;
        expect(runs.filter(run => run.form !== 'sideways' && isOffGrid(run))).toEqual([]);
      }),
    );
  });

  test('lets no two readings overlap', () => {
    fc.assert(
      fc.property(anyProse, anyMeasure, (source, measure) => {
        const overlaps = setColumns(source, measure).flatMap(({ rubyRuns }) =>
          rubyRuns.filter((run, i) => run.offset + run.size > rubyRuns[i + 1]?.offset + 0.001),
        );
        expect(overlaps).toEqual([]);
      }),
    );
  });
});
