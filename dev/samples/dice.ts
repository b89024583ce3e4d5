import seedrandom from 'seedrandom';

/** Chance that comes out the same on every machine. */
export function createDice(seed: string) {
  const random = seedrandom(seed);
  return {
    between: (low: number, high: number) => low + random() * (high - low),
    chance: (probability: number) => random() < probability,
    pick: <Item>(items: readonly Item[]) => cycle(items, Math.floor(random() * items.length)),
  };
}
export type Dice = ReturnType<typeof createDice>;

/** The item at an index that goes round the list. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('There is nothing to choose from.');
  }
  return item;
}
