/** Returns the entries of `values` that differ from `original`. */
export function pickChangedFields<Values extends object>(
  original: Values,
  values: Partial<Values>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
