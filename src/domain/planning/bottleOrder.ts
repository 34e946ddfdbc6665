import { groupBy } from '../collections';
import type { PlanLine } from './eventPlan';

interface BottleOrderEntry {
  bottleType: string;
  preservative: string;
  count: number;
}

export function countLineBottles(lines: readonly PlanLine[]): number {
  return lines.reduce((total, line) => total + line.values.count * line.locationIds.length, 0);
}

/** Returns the bottles to order by type and preservative, the most numerous first. */
export function buildBottleOrder(lines: readonly PlanLine[]): BottleOrderEntry[] {
  const groups = groupBy(lines, ({ values }) =>
    JSON.stringify([values.bottleType, values.preservative]).toLowerCase(),
  );
  return [...groups.values()]
    .map((group) => {
      const { bottleType, preservative } = group[0].values;
      return { bottleType, preservative, count: countLineBottles(group) };
    })
    .sort((left, right) => right.count - left.count);
}
