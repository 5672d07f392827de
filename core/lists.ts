/** A copy with `count` items at `index` replaced. Hermes has no `toSpliced`. */
export function spliced<T>(items: readonly T[], index: number, count: number, added: readonly T[] = []): T[] {
  return items.slice(0, index).concat(added, items.slice(index + count));
}

/** The stretch that differs between two versions of a list, by identity. */
export function changedStretch<T>(before: readonly T[], after: readonly T[]): { removed: T[]; added: T[] } {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start++;
  let tail = 0;
  while (start + tail < shorter && before[before.length - 1 - tail] === after[after.length - 1 - tail])
    tail++;
  return {
    removed: before.slice(start, before.length - tail),
    added: after.slice(start, after.length - tail),
  };
}

/** A stable sort of a copy that works out each item's key once. */
export function sortedBy<T, K>(
  items: readonly T[],
  keyOf: (item: T) => K,
  compare: (a: K, b: K) => number,
): T[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => compare(a.key, b.key))
    .map(({ item }) => item);
}
