export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the lower median. `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  return sortByKey(values, value => value)[Math.floor((values.length - 1) / 2)];
}

/** True if `items` is not empty and at least half of them match `predicate`. */
export function matchesAtLeastHalf<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return items.length > 0 && 2 * items.filter(predicate).length >= items.length;
}

/** Returns a copy of `items` in ascending order of key. The sort is stable. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  return [...items].sort((first, second) => getKey(first) - getKey(second));
}

/** Returns the item at `index` and up to `radius` items on each side of it. */
export function getWindow<Item>(
  items: readonly Item[],
  index: number,
  radius: number,
): Item[] {
  return items.slice(Math.max(index - radius, 0), index + radius + 1);
}

/** Splits `items` into runs in which every consecutive pair is linked. */
export function groupConsecutive<Item>(
  items: readonly Item[],
  isLinked: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && isLinked(items[index - 1], item)) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}
