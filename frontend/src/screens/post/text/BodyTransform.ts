import { unifyLineEnds } from '@meguri/domain/text/characters';
import { splitIntoChunks } from '@meguri/domain/text/chunks';
import { MAX_EXCERPT_UNITS } from '@meguri/domain/text/excerpt';

export interface Selection {
  start: number;
  end: number;
}

const MARKUP = {
  ruby: { open: '｜', close: '《》' },
  emphasis: { open: '《《', close: '》》' },
  chapter: { open: '[chapter:', close: ']' },
} as const;

export const MARKUP_KINDS = ['ruby', 'emphasis', 'pageBreak', 'chapter'] as const;
export type MarkupKind = (typeof MARKUP_KINDS)[number];

/** Wraps the selection, or puts a page break after it. The caret goes where the writer types next. */
export function insertMarkup(text: string, { start, end }: Selection, kind: MarkupKind) {
  if (kind === 'pageBreak') {
    const isLineStart = end === 0 || text[end - 1] === '\n';
    const before = `${text.slice(0, end)}${isLineStart ? '' : '\n'}[newpage]\n`;
    return { text: before + text.slice(end), caret: before.length };
  }
  const { open, close } = MARKUP[kind];
  const before = text.slice(0, start) + open + text.slice(start, end);
  const pastSelection = kind === 'ruby' ? 1 : close.length;
  return {
    text: before + close + text.slice(end),
    caret: before.length + (start === end ? 0 : pastSelection),
  };
}

// No keystroke or conversion adds this much, so splitting never disturbs a composition.
const PASTE_UNITS = 1_000;

/** The body with one part changed. A long paste is split into parts of its own. */
export function changePart(body: string[], index: number, typed: string): string[] {
  const isPaste = typed.length - (body[index]?.length ?? 0) > PASTE_UNITS;
  const parts = isPaste ? splitIntoChunks(unifyLineEnds(typed)) : [typed];
  return [...body.slice(0, index), ...parts, ...body.slice(index + 1)];
}

export function appendText(body: string[], text: string): string[] {
  const before = body.join('');
  return splitIntoChunks(before.endsWith('\n') ? before + text : `${before}\n${text}`);
}

/** Enough of the body to take its excerpt from. */
export function openingOf(body: string[]): string {
  return body.reduce((text, part) => (text.length > MAX_EXCERPT_UNITS ? text : text + part), '');
}
