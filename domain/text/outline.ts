import { z } from 'zod';
import { countCharacters } from './characters';
import { tokenize } from './tokens';

// Together these keep the outline far below Firestore's 1 MiB a document.
const MAX_CHAPTERS = 1_000;
const MAX_TITLE_CHARACTERS = 100;

/** What a reader must know of a body before fetching any of it. */
export const outlineSchema = z.object({
  /** Visible characters in each chunk. */
  chunkLengths: z.array(z.number()),
  chapters: z.array(z.object({ title: z.string(), chunk: z.number(), offset: z.number() })),
});
export type Outline = z.infer<typeof outlineSchema>;

export function toOutline(chunks: string[]): Outline {
  const tokensByChunk = chunks.map(tokenize);
  const chapters = tokensByChunk.flatMap((tokens, chunk) =>
    tokens
      .filter(token => token.kind === 'chapter')
      .map(({ text, start }) => ({
        title: Array.from(text).slice(0, MAX_TITLE_CHARACTERS).join(''),
        chunk,
        offset: start,
      })),
  );
  return {
    chunkLengths: tokensByChunk.map(tokens =>
      countCharacters(tokens.map(token => token.text).join('')),
    ),
    chapters: chapters.slice(0, MAX_CHAPTERS),
  };
}
