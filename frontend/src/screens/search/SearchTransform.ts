import { toSearchKey } from '@meguri/domain/text/normalize';

export const SCOPES = ['works', 'creators'] as const;
export type Scope = (typeof SCOPES)[number];

export interface Search {
  /** All that was typed, as a search key. A title or a name may itself start with a sign. */
  text: string;
  /** The same as a tag or a handle: without the `#` or `@` before it. */
  word: string;
  /** Where that sign says to look. */
  scope: Scope | undefined;
}

const SCOPE_BY_SIGN: Partial<Record<string, Scope>> = { '#': 'works', '@': 'creators' };

/** Null until there is something to look for. */
export function parseSearch(typed: string): Search | null {
  const text = toSearchKey(typed);
  const scope = SCOPE_BY_SIGN[text.charAt(0)];
  const word = scope ? text.slice(1).trim() : text;
  return word ? { text, word, scope } : null;
}
