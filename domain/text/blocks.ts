import { countCharacters } from './characters';
import { tokenize, type Token } from './tokens';

export type Span = Pick<Token, 'text' | 'ruby' | 'emphasis'>;

/** `start` counts the visible characters before the block, which no layout changes. */
export type Block =
  | { kind: 'line'; spans: Span[]; start: number }
  | { kind: 'chapter'; title: string; start: number }
  | { kind: 'pageBreak'; start: number };

/** Groups a body into what a reader lays out. A blank line is a line with no spans. */
export function parseBlocks(source: string, sourceStart = 0): Block[] {
  const blocks: Block[] = [];
  let openSpans: Span[] | null = null;
  let isLineBlank = true;
  let start = sourceStart;

  for (const token of tokenize(source)) {
    const { kind, text } = token;
    if (kind === 'text') {
      if (!openSpans) {
        openSpans = [];
        blocks.push({ kind: 'line', spans: openSpans, start });
      }
      openSpans.push(token);
    } else if (kind !== 'note') {
      openSpans = null;
    }

    if (kind === 'chapter') {
      blocks.push({ kind, title: text, start });
    } else if (kind === 'pageBreak' && blocks.at(-1)?.kind !== kind) {
      blocks.push({ kind, start });
    } else if (kind === 'lineEnd' && isLineBlank) {
      blocks.push({ kind: 'line', spans: [], start });
    }
    isLineBlank = kind === 'lineEnd';
    start += countCharacters(text);
  }
  return blocks;
}
