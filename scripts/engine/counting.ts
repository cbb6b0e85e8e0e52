export function addCount<Key>(
  counts: Map<Key, number>,
  key: Key,
  amount = 1,
): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

export function addToGroup<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}
