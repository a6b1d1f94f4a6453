/** Keeps the order in which the keys first occur. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function countBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

/** Keeps the first item for each key. */
export function dedupeBy<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  const seenKeys = new Set<unknown>();
  return items.filter(item => {
    const key = getKey(item);
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  });
}

/** Returns a copy in ascending order. Calls `getValue` once for each item. */
export function sortBy<Item>(items: Item[], getValue: (item: Item) => number): Item[] {
  return items
    .map((item, index) => ({ item, index, value: getValue(item) }))
    .sort((first, second) => first.value - second.value || first.index - second.index)
    .map(({ item }) => item);
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
