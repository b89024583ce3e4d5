import type { Work } from '@meguri/domain/work';

const CHARACTERS_PER_MINUTE = { japanese: 500, other: 1_300 };
const JAPANESE = /[ぁ-ヿ一-鿿]/g;

/** The opening tells which language's pace applies. */
export function readingMinutes({ length, excerpt }: Pick<Work, 'length' | 'excerpt'>): number {
  const opening = excerpt ?? '';
  const isJapanese = (opening.match(JAPANESE)?.length ?? 0) > opening.length / 4;
  return Math.max(1, Math.round(length / CHARACTERS_PER_MINUTE[isJapanese ? 'japanese' : 'other']));
}
