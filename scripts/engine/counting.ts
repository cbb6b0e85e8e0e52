export function addCount<Key>(
  counts: Map<Key, number>,
  key: Key,
  amount = 1,
): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

export function findKeysAbove<Key>(
  counts: ReadonlyMap<Key, number>,
  threshold: number,
): Set<Key> {
  return new Set(
    [...counts].filter(([, count]) => count > threshold).map(([key]) => key),
  );
}
