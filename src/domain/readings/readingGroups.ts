import { groupBy } from '../collections';
import type { Reading } from '../records';

/** One purge row, or one reading outside the purge log. */
export interface ReadingGroup {
  id: string;
  readings: [Reading, ...Reading[]];
}

export function getGroupId(reading: Reading): string {
  return reading.purgeRowId ?? reading.id;
}

/** Takes `readings` oldest first, and returns their groups newest first. */
export function listReadingGroups(readings: readonly Reading[]): ReadingGroup[] {
  return [...groupBy(readings, getGroupId)]
    .map(([id, groupReadings]) => ({ id, readings: groupReadings }))
    .reverse();
}
