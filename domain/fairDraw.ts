import { groupBy } from 'es-toolkit';

export interface Entrant {
  id: string;
  genre: string;
}

export interface DrawnKey {
  id: string;
  randKey: number;
}

/**
 * Gives every work a place on the ring [0, 1). A work's chance is the gap before its key, so keys
 * are evenly spaced, and each genre is spread evenly too for the sake of the genre filter.
 * See `docs/fair-draw.md`.
 */
export function drawKeys(entrants: Entrant[], random: () => number): DrawnKey[] {
  const merged = Object.values(groupBy(entrants, entrant => entrant.genre))
    .flatMap(genre => spreadEvenly(shuffle(genre, random), random()))
    .sort((a, b) => a.randKey - b.randKey);
  return spreadEvenly(merged, random());
}

function spreadEvenly(ordered: { id: string }[], offset: number): DrawnKey[] {
  return ordered.map(({ id }, index) => ({ id, randKey: (offset + index / ordered.length) % 1 }));
}

function shuffle<T>(items: T[], random: () => number): T[] {
  return items
    .map(item => ({ item, lot: random() }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ item }) => item);
}
