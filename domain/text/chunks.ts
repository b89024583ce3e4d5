import { findCut } from './excerpt';

const USUAL_CHUNK_UNITS = 5_000;
/** A chunk grows up to this to keep a paragraph whole. The rules hold the same number. */
export const MAX_CHUNK_UNITS = 30_000;

/** Splits a body, at line ends where it can, into chunks that each parse alone. */
export function splitIntoChunks(body: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < body.length;) {
    // Twice the limit, so that markup lying across the limit is seen whole.
    const chunk = firstChunk(body.slice(start, start + 2 * MAX_CHUNK_UNITS));
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

function firstChunk(text: string): string {
  const lineEnd = text.indexOf('\n', USUAL_CHUNK_UNITS - 1);
  const end = lineEnd === -1 ? text.length : lineEnd + 1;
  return text.slice(
    0,
    end <= MAX_CHUNK_UNITS ? end : findCut(text, { characters: Infinity, units: MAX_CHUNK_UNITS }),
  );
}
