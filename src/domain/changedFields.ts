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

/** Calls `updateRecord` with the id and the fields that differ from `original`, if any do. */
export async function saveChangedFields<Values extends object>(
  original: NoInfer<Values> & { id: string },
  values: Values,
  updateRecord: (changes: Partial<Values> & { id: string }) => Promise<void>,
): Promise<void> {
  const changes = pickChangedFields<Values>(original, values);
  if (Object.keys(changes).length > 0) await updateRecord({ ...changes, id: original.id });
}
