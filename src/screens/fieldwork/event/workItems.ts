import {
  type EventProgress,
  isResolved,
  type LocationProgress,
} from '../../../domain/fieldwork/progress';
import type { Location } from '../../../domain/records';

/** One row of an event's list: a location, or the event's blanks. */
export interface WorkItem extends Omit<LocationProgress, 'location'> {
  id: string;
  /** The 1-based position in the plan. */
  ordinal: number;
  location: Location | null;
}

/** Returns the unresolved and the resolved items, each in plan order. */
export function partitionWorkItems({
  locations,
  blanks,
}: EventProgress): Record<'toDo' | 'done', WorkItem[]> {
  const hasBlanks = blanks.plannedCount + blanks.bottleCount > 0;
  const entries = hasBlanks
    ? [...locations, { ...blanks, location: null, visit: null }]
    : locations;
  const items = entries.map((entry, index) => ({
    ...entry,
    id: entry.location?.id ?? 'blanks',
    ordinal: index + 1,
  }));
  return {
    toDo: items.filter((item) => !isResolved(item.status)),
    done: items.filter((item) => isResolved(item.status)),
  };
}
