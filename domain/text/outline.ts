import { z } from 'zod';
import { parseBlocks } from './blocks';
import { countCharacters } from './characters';
import { visibleText } from './tokens';

// Together these keep the outline far below Firestore's 1 MiB a document.
const MAX_CHAPTERS = 1_000;
const MAX_TITLE_CHARACTERS = 100;

/** What a reader must know of a body before fetching any of it. */
export const outlineSchema = z.object({
  /** Visible characters in each chunk. */
  chunkLengths: z.array(z.number()),
  /** `offset` counts the visible characters of the chunk that come before the chapter. */
  chapters: z.array(z.object({ title: z.string(), chunk: z.number(), offset: z.number() })),
});
export type Outline = z.infer<typeof outlineSchema>;

export function toOutline(chunks: string[]): Outline {
  const chapters = chunks.flatMap((source, chunk) =>
    parseBlocks(source)
      .filter(block => block.kind === 'chapter')
      .map(({ title, start }) => ({
        title: Array.from(title).slice(0, MAX_TITLE_CHARACTERS).join(''),
        chunk,
        offset: start,
      })),
  );
  return {
    chunkLengths: chunks.map(source => countCharacters(visibleText(source))),
    chapters: chapters.slice(0, MAX_CHAPTERS),
  };
}
