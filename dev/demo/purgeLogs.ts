/** The initial offset, stable value, spread between wells and decimals of each purge column. */
const COLUMN_MODELS = [
  [-0.18, 12.6, 0.9, 2],
  [0, 200, 0, 0],
  [0.42, 7, 0.22, 2],
  [-72, 612, 85, 0],
  [1.5, 11.4, 0.6, 1],
  [2.2, 0.95, 0.25, 2],
  [64, -84, 38, 0],
  [36, 3.2, 0.7, 1],
] as const;
/** The share of the initial offset that remains in each row. */
const DECAY_FACTORS = [1, 0.55, 0.26, 0.1, 0.025, 0.01, 0];

/** Returns rows, in the order of PURGE_PARAMETERS, that stabilize at values chosen by `seed`. */
export function buildStablePurgeRows(seed: number): number[][] {
  return DECAY_FACTORS.map((factor) =>
    COLUMN_MODELS.map(([initialOffset, stableValue, spread, fractionDigits], columnIndex) => {
      const wellValue = stableValue + spread * Math.sin(seed * 2.3 + columnIndex);
      return Number((wellValue + initialOffset * factor).toFixed(fractionDigits));
    }),
  );
}
