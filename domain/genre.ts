import { z } from 'zod';
import { LIMITS } from './limits';

const IMAGE_GENRES = ['illustration', 'manga', 'photo', 'item'] as const;
const TEXT_GENRES = ['novel', 'short_story', 'poem'] as const;
export const GENRES = [...IMAGE_GENRES, ...TEXT_GENRES] as const;

export const genreSchema = z.enum(GENRES);
export type Genre = z.infer<typeof genreSchema>;

export const PAGE_DIRECTIONS = ['rtl', 'ltr', 'strip'] as const;
export const TEXT_DIRECTIONS = ['horizontal', 'vertical'] as const;

export const directionSchema = z.enum([...PAGE_DIRECTIONS, ...TEXT_DIRECTIONS]);
export type Direction = z.infer<typeof directionSchema>;

export function isTextGenre(genre: Genre): boolean {
  return TEXT_GENRES.some(textGenre => textGenre === genre);
}

export function maxPagesOf(genre: Genre): number {
  return genre === 'manga' ? LIMITS.mangaPages : LIMITS.otherPages;
}

/** The directions that a creator may choose from. The first is the default. */
export function directionsOf(genre: Genre): readonly [Direction, ...Direction[]] {
  if (isTextGenre(genre)) {
    return TEXT_DIRECTIONS;
  }
  return genre === 'manga' ? PAGE_DIRECTIONS : ['ltr'];
}

/** The chosen direction if the genre has it, and else the genre's default. */
export function directionFor(genre: Genre, chosen: Direction): Direction {
  const directions = directionsOf(genre);
  return directions.includes(chosen) ? chosen : directions[0];
}
