// Analyses are free text. `\b` excludes SVOCs.
const VOLATILE_PATTERN = /\b(VOCs?|VOA|BTEX|GRO|gasoline|8260[A-Z]?|624|524)\b|^volatile/i;

/** True for the name of an analysis, or of a bottle type, that calls for a trip blank. */
export function isVolatile(name: string): boolean {
  return VOLATILE_PATTERN.test(name);
}
