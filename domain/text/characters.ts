const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts Unicode code points, as the schemas and the rules do. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** The only change that Meguri makes to a body. */
export function unifyLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
