/** A run of a body. `start` and `end` bound its source, markup included. */
export interface Token {
  kind: 'text' | 'lineEnd' | 'chapter' | 'pageBreak' | 'note';
  /** What the reader sees of it. */
  text: string;
  ruby?: string;
  emphasis?: boolean;
  start: number;
  end: number;
}

// Every repeat is bounded, so that unclosed brackets cost linear time.
const MARKUP = new RegExp(
  [
    '\\n',
    '\\[newpage\\]',
    '[｜|]《',
    '《《([^《》\\n]{1,200})》》',
    '[｜|]([^｜|《》\\n]{1,100})《([^《》\\n]{1,100})》',
    '《([^《》\\n]{1,100})》',
    '\\[\\[rb:([^>[\\]\\n]{1,100})>([^>[\\]\\n]{1,100})\\]\\]',
    '\\[chapter:((?:[^[\\]\\n]|\\[\\[rb:[^[\\]\\n]{1,200}\\]\\]){1,100})\\]',
    '［＃([^［］\\n]{1,300})］',
  ].join('|'),
  'g',
);
const EMPHASIS_NOTE = /^「(.+)」に傍点$/;
const HEADING_NOTE = /^「(.+)」は[大中小]見出し$/;
const PAGE_BREAK_NOTE = '改ページ';

const MAX_IMPLIED_BASE_UNITS = 40;
// ※ stands for a kanji that the file's encoding lacks.
const TRAILING_KANJI =
  /(?:[々〆〇ヵヶ※\u3400-\u4DBF\u4E00-\u9FFF\uF900-\uFAFF\u{20000}-\u{323AF}](?:[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}])?)+$/u;
const TRAILING_LATIN = /[A-Za-zＡ-Ｚａ-ｚ]+$/;
const KANA_ONLY = /^[ぁ-ゖァ-ヺー・]+$/;

/** Reads the notation of `docs/text-notation.md`. Whatever is not valid markup stays text. */
export function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  const markup = new RegExp(MARKUP);
  let read = 0;
  for (let match = markup.exec(source); match; match = markup.exec(source)) {
    addPlain(tokens, source.slice(read, match.index), read);
    if (addMarkup(tokens, match)) {
      read = markup.lastIndex;
    } else {
      // Only the opening bracket is known to be text: valid markup may lie inside.
      read = match.index;
      markup.lastIndex = read + 1;
    }
  }
  addPlain(tokens, source.slice(read), read);
  return tokens;
}

/** The body without its markup and readings. */
export function visibleText(source: string): string {
  return tokenize(source)
    .map(token => token.text)
    .join('');
}

/** Whether the token's source is its text, so that it can be cut anywhere. */
export function isVerbatim(token: Token): boolean {
  return token.kind === 'text' && !token.ruby && token.end - token.start === token.text.length;
}

function addPlain(tokens: Token[], text: string, start: number): void {
  if (text !== '') {
    tokens.push({ kind: 'text', text, start, end: start + text.length });
  }
}

function addMarkup(tokens: Token[], match: RegExpExecArray): boolean {
  const [whole, dotted, barBase, barRuby, impliedRuby, rbBase, rbRuby, chapter, note] = match;
  const range = { start: match.index, end: match.index + whole.length };
  const add = (token: Omit<Token, 'start' | 'end'>) => tokens.push({ ...token, ...range }) > 0;

  if (whole === '\n') {
    return add({ kind: 'lineEnd', text: whole });
  }
  if (whole === '[newpage]' || note === PAGE_BREAK_NOTE) {
    return add({ kind: 'pageBreak', text: '' });
  }
  if (note) {
    emphasizeTail(tokens, EMPHASIS_NOTE.exec(note)?.[1] ?? '');
    return addHeading(tokens, note, range.end) || add({ kind: 'note', text: '' });
  }
  if (chapter) {
    const title = visibleText(chapter).trim();
    return title !== '' && add({ kind: 'chapter', text: title });
  }
  if (dotted) {
    return add({ kind: 'text', text: dotted, emphasis: true });
  }
  if (impliedRuby) {
    return addImpliedRuby(tokens, impliedRuby, range.end);
  }
  if (barBase && barRuby) {
    const text = visibleText(barBase);
    return text !== '' && add({ kind: 'text', text, ruby: barRuby });
  }
  if (rbBase && rbRuby) {
    const [text, ruby] = [rbBase.trim(), rbRuby.trim()];
    return text !== '' && ruby !== '' && add({ kind: 'text', text, ruby });
  }
  return add({ kind: 'text', text: '《' });
}

/** `漢字《かんじ》`: the base is the run of kanji before the bracket, past one note. */
function addImpliedRuby(tokens: Token[], ruby: string, end: number): boolean {
  const index = tokens.length - (tokens.at(-1)?.kind === 'note' ? 2 : 1);
  const before = tokens[index];
  if (!before || !isVerbatim(before)) {
    return false;
  }
  const tail = before.text.slice(-MAX_IMPLIED_BASE_UNITS);
  const base = TRAILING_KANJI.exec(tail) ?? (KANA_ONLY.test(ruby) && TRAILING_LATIN.exec(tail));
  if (!base) {
    return false;
  }
  const [head, baseToken] = splitTail(before, base[0].length);
  tokens.splice(index, Infinity, ...head, { ...baseToken, ruby, end });
  return true;
}

/** `一［＃「一」は中見出し］` makes a chapter of the plain text that it repeats. */
function addHeading(tokens: Token[], note: string, end: number): boolean {
  const title = HEADING_NOTE.exec(note)?.[1];
  const before = tokens.at(-1);
  if (!before || !isVerbatim(before) || before.text.trim() !== title) {
    return false;
  }
  tokens.splice(-1, 1, { kind: 'chapter', text: before.text, start: before.start, end });
  return true;
}

/** `［＃「…」に傍点］` names the text just before it, which may span several tokens. */
function emphasizeTail(tokens: Token[], target: string): void {
  const marked: Token[] = [];
  let unmatched = target;
  while (unmatched !== '') {
    const index = tokens.length - marked.length - 1;
    const token = tokens[index];
    if (token?.kind !== 'text') {
      return;
    }
    if (token.text.endsWith(unmatched)) {
      const [head, tail] = isVerbatim(token) ? splitTail(token, unmatched.length) : [[], token];
      tokens.splice(index, Infinity, ...head, { ...tail, emphasis: true }, ...marked);
      return;
    }
    if (!unmatched.endsWith(token.text)) {
      return;
    }
    marked.unshift({ ...token, emphasis: true });
    unmatched = unmatched.slice(0, -token.text.length);
  }
}

function splitTail(token: Token, tailUnits: number): [head: Token[], tail: Token] {
  const cut = token.end - tailUnits;
  const head = { ...token, text: token.text.slice(0, -tailUnits), end: cut };
  const tail = { ...token, text: token.text.slice(-tailUnits), start: cut };
  return [head.text === '' ? [] : [head], tail];
}
