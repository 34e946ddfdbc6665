/** Groups keep the order in which their keys first occur. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The key type includes null, so that a nullable reference can be looked up directly. */
export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string | null, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns no chunk for no `items`. */
export function splitIntoChunks<Item>(items: readonly Item[], maxLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / maxLength) }, (_, index) =>
    items.slice(index * maxLength, (index + 1) * maxLength),
  );
}
