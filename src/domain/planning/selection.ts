/** Returns the elements of `items` that are not in `excludedItems`. */
export function excludeItems<Item>(items: readonly Item[], excludedItems: readonly Item[]): Item[] {
  const excluded = new Set(excludedItems);
  return items.filter((item) => !excluded.has(item));
}

/** Returns the elements of `records` with one of `ids`, in the order of `records`. */
export function selectByIds<Item extends { id: string }>(
  records: readonly Item[],
  ids: readonly (string | null)[],
): Item[] {
  const selectedIds = new Set(ids);
  return records.filter((record) => selectedIds.has(record.id));
}
