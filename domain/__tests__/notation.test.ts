import fc from 'fast-check';
import { parseBlocks } from '../text/blocks';
import { countCharacters } from '../text/characters';
import { MAX_CHUNK_UNITS, splitIntoChunks } from '../text/chunks';
import { toExcerpt } from '../text/excerpt';
import { toOutline } from '../text/outline';
import { tokenize, visibleText } from '../text/tokens';

fc.configureGlobal({ seed: 20270107, numRuns: 500 });

const MARKS = [
  '《',
  '》',
  '《《',
  '》》',
  '｜',
  '|',
  '[[rb:',
  '>',
  ']]',
  '[chapter:',
  ']',
  '[newpage]',
  '\n',
  ' ',
];
const NOTES = ['［＃', '］', '［＃改ページ］', '［＃「漢」に傍点］', '［＃「漢」は大見出し］'];
const LETTERS = ['漢', '𠮷', 'あ', 'ア', 'Z', '🐇'];
const soupOf = pieces =>
  fc.string({ unit: fc.constantFrom(...pieces), maxLength: 60, size: 'max' });
const anyBody = fc.oneof(soupOf([...MARKS, ...NOTES, ...LETTERS]), fc.string({ unit: 'binary' }));

/** Writes ruby as base(reading) and emphasis as *text*. */
function sketch(source) {
  const sketchSpan = ({ text, ruby, emphasis }) =>
    (emphasis ? `*${text}*` : text).replace(/.+/, base => (ruby ? `{${base}/${ruby}}` : base));
  return parseBlocks(source).map(block =>
    block.kind === 'line' ? block.spans.map(sketchSpan).join('') : `<${block.title ?? 'page'}>`,
  );
}

describe('the notation', () => {
  test.each([
    ['その人々《ひとびと》は', ['その{人々/ひとびと}は']],
    ['𠮷野家《よしのや》', ['{𠮷野家/よしのや}']],
    ['東京｜駅前《えきまえ》', ['東京{駅前/えきまえ}']],
    ['|magic《まほう》', ['{magic/まほう}']],
    ['a [[rb:東雲 > しののめ]] b', ['a {東雲/しののめ} b']],
    ['既に nil《ニル》', ['既に {nil/ニル}']],
    ['を※［＃「てへん＋丑」、第4水準2-12-93］《ね》じ', ['を{※/ね}じ']],
    ['それは《《本当》》だ', ['それは*本当*だ']],
    ['漢字《《強調》》', ['漢字*強調*']],
    ['大きなにきび［＃「にきび」に傍点］を', ['大きな*にきび*を']],
    ['その眼《め》つき［＃「眼つき」に傍点］', ['その{*眼*/め}*つき*']],
    ['猫［＃「犬」に傍点］', ['猫']],
    ['本｜《題名》', ['本《題名》']],
    ['[chapter:一 [[rb:朝 > あさ]]]\n本文\n[newpage]\n次', ['<一 朝>', '本文', '<page>', '次']],
    ['［＃５字下げ］一［＃「一」は中見出し］\n本文', ['<一>', '本文']],
    ['その一［＃「一」は中見出し］', ['その一']],
    ['前[newpage][newpage]後', ['前', '<page>', '後']],
    ['前［＃改ページ］後', ['前', '<page>', '後']],
    ['［＃ここから２字下げ］\n詩', ['詩']],
    ['　一\n\n\n  two', ['　一', '', '', '  two']],
  ])('reads %j', (source, expected) => {
    expect(sketch(source)).toEqual(expected);
  });

  test.each([
    'これは《重要》です',
    'the book《Title》',
    '漢字《》',
    '漢字《かん',
    '《《未完》',
    'a | b',
    '[[rb:x]]',
    '[[rb: > y]]',
    '[chapter: ]',
    '［＃閉じない',
    '<b>{{count}}</b> $t(x)',
  ])('shows %j as typed', source => {
    expect(sketch(source)).toEqual([source]);
  });

  test('never throws, and its tokens cover the source exactly', () => {
    fc.assert(
      fc.property(anyBody, source => {
        const pieces = tokenize(source).map(({ start, end }) => source.slice(start, end));
        expect(pieces.join('')).toBe(source);
        expect(parseBlocks(source)).toBeInstanceOf(Array);
      }),
    );
  });

  test('never drops a visible character', () => {
    const lettersOf = text => [...text].filter(character => LETTERS.includes(character));
    fc.assert(
      fc.property(soupOf([...MARKS, ...LETTERS]), source => {
        // A contents entry is plain text, so readings inside a chapter title are left out.
        fc.pre(!/\[chapter:.*(《|\[\[rb:)/.test(source));
        expect(lettersOf(sketch(source).join(''))).toEqual(lettersOf(source));
      }),
    );
  });

  // A quadratic parser needs minutes for these, and runs into the test's timeout.
  test.each(['《', '《《', '漢《', '｜', '｜漢', '[[rb:', '[chapter:', '［＃', '［＃「'])(
    'gets through 100,000 unclosed %j',
    bracket => {
      const source = bracket.repeat(100_000);
      expect(visibleText(source) === source).toBe(true);
    },
  );
});

describe('the excerpt', () => {
  test('is the first 300 visible characters, with their markup', () => {
    expect(toExcerpt('猫《ねこ》'.repeat(400), false)).toBe('猫《ねこ》'.repeat(300));
  });

  test('keeps a leading indent and blank lines', () => {
    expect(toExcerpt('　春\n\n　夏', false)).toBe('　春\n\n　夏');
  });

  test.each(['👨‍👩‍👧', '｜二人《ふたり》', '《《強調》》'])('is not cut inside %s', piece => {
    expect(toExcerpt(`${'あ'.repeat(299)}${piece}${'い'.repeat(9)}`, true)).toBe('あ'.repeat(299));
  });

  test('is half of a paid text of 300 characters or fewer, trailing blanks aside', () => {
    expect(toExcerpt('あ'.repeat(300), true)).toBe('あ'.repeat(150));
    expect(toExcerpt(`古池や蛙${'\n'.repeat(400)}`, true)).toBe('古池');
  });

  test('always reads as the start of the body', () => {
    fc.assert(
      fc.property(anyBody, fc.boolean(), (piece, isPaid) => {
        const body = piece.repeat(8);
        const shown = visibleText(toExcerpt(body, isPaid));
        expect(visibleText(body).startsWith(shown)).toBe(true);
        expect(countCharacters(shown)).toBeLessThanOrEqual(300);
      }),
    );
  });
});

describe('chunks', () => {
  test('join to the body and read alike one by one', () => {
    fc.assert(
      fc.property(anyBody, piece => {
        const body = piece.repeat(900);
        const chunks = splitIntoChunks(body);
        expect(chunks.join('') === body).toBe(true);
        expect(chunks.map(visibleText).join('') === visibleText(body)).toBe(true);
        expect(chunks.every(chunk => chunk !== '' && chunk.length <= MAX_CHUNK_UNITS)).toBe(true);
      }),
      { numRuns: 25 },
    );
  });

  test('keep an 11,000-character paragraph whole', () => {
    const paragraph = `${'あ'.repeat(11_000)}\n`;
    expect(splitIntoChunks(`${paragraph}次`)).toEqual([paragraph, '次']);
  });

  test('are described by the outline', () => {
    expect(toOutline(['序《じょ》\n', '朝《あさ》\n[chapter:二]\n𠮷'])).toEqual({
      chunkLengths: [2, 5],
      chapters: [{ title: '二', chunk: 1, offset: 2 }],
    });
  });
});
