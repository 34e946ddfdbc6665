import { groupBy } from '../collections';
import type { CustodyEvent } from '../records';

/** Orders by `deviceTime`, then id. Both are fixed-width ASCII. */
export function compareEventTimes(left: CustodyEvent, right: CustodyEvent): number {
  if (left.deviceTime !== right.deviceTime) return left.deviceTime < right.deviceTime ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

/**
 * Orders `events` by their links. Clocks only interleave branches and subjects. An event whose
 * predecessor is absent follows the events that descend from a first event.
 */
export function sortChain(events: readonly CustodyEvent[]): CustodyEvent[] {
  const eventIds = new Set(events.map((event) => event.id));
  const successors = groupBy(events, (event) => event.prevEventId);
  const sortedEvents = new Set<CustodyEvent>();
  const orphans = events.filter(({ prevEventId }) => prevEventId && !eventIds.has(prevEventId));
  for (const queue of [[...(successors.get(null) ?? [])], orphans]) {
    while (queue.length > 0) {
      const event = queue.sort(compareEventTimes).shift()!;
      sortedEvents.add(event);
      queue.push(...(successors.get(event.id) ?? []));
    }
  }
  // Only altered links form a cycle. Its events are kept, so that verification names them.
  return [...new Set([...sortedEvents, ...events])];
}

/** Returns the chain head with the greatest `deviceTime`, then id. */
export function findLatestEvent(events: readonly CustodyEvent[]): CustodyEvent | null {
  const extendedIds = new Set(events.map((event) => event.prevEventId));
  const heads = events.filter((event) => !extendedIds.has(event.id));
  return heads.sort(compareEventTimes).pop() ?? null;
}

/** Returns `event`, then its predecessors among `events`, nearest first. */
export function listAncestry(events: readonly CustodyEvent[], event: CustodyEvent): CustodyEvent[] {
  const ancestry = new Set([event]);
  for (const { prevEventId } of ancestry) {
    const previous = events.find(({ id }) => id === prevEventId);
    if (previous) ancestry.add(previous);
  }
  return [...ancestry];
}
