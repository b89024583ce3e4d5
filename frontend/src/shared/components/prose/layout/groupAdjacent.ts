/** Splits a list wherever two neighbours do not belong together. */
export function groupAdjacent<T>(
  items: T[],
  belongTogether: (before: T, after: T) => boolean,
): [T, ...T[]][] {
  const groups: [T, ...T[]][] = [];
  items.forEach((item, index) => {
    const before = items[index - 1];
    if (before !== undefined && belongTogether(before, item)) {
      groups.at(-1)?.push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}
