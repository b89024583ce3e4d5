import { minBy, range } from 'es-toolkit';
import { z } from 'zod';

export const LANDMARK_CHARACTERS = 24;

// Stored landmarks depend on these two primes. Their product is still a safe integer.
const HASH_BASE = 1_114_117;
const HASH_MODULUS = 2_147_483_647;

/** Recognises the words at a place without holding them, since they may be paid for. */
export const landmarkSchema = z.object({ length: z.int(), hash: z.int() });
export type Landmark = z.infer<typeof landmarkSchema>;

export function toLandmark(characters: string[]): Landmark {
  const hash = characters.reduce(
    (sum, character) => (sum * HASH_BASE + (character.codePointAt(0) ?? 0)) % HASH_MODULUS,
    0,
  );
  return { length: characters.length, hash };
}

/** The position of the occurrence of a landmark that is nearest to where it used to be. */
export function findLandmark(
  { text, start }: { text: string; start: number },
  { landmark: { length, hash }, position }: { landmark: Landmark; position: number },
): number | undefined {
  const characters = Array.from(text);
  const found = range(length > 0 ? characters.length : 0)
    .filter(at => toLandmark(characters.slice(at, at + length)).hash === hash)
    .map(at => start + at);
  return minBy(found, candidate => Math.abs(candidate - position));
}
