import { type EventType, getEventAuthor } from '../custody/events';
import type { CustodyEvent } from '../records';
import { getCalendarDate } from '../times';

const GROUPED_TYPES: readonly EventType[] = ['collected', 'packed', 'unpacked'];

export interface TimelineGroup {
  /** The id of the first event. */
  id: string;
  events: [CustodyEvent, ...CustodyEvent[]];
}

function getGroupKey(event: CustodyEvent, timeZone: string): string {
  if (!GROUPED_TYPES.includes(event.type)) return event.id;
  const date = getCalendarDate(event.deviceTime, timeZone);
  return [event.type, getEventAuthor(event).id, date, Boolean(event.isRedacted)].join();
}

/** Merges consecutive routine events of one user and date, and returns the newest group first. */
export function groupTimeline(
  timeline: readonly CustodyEvent[],
  timeZone: string,
  expandedIds: readonly string[],
): TimelineGroup[] {
  const createGroup = (event: CustodyEvent): TimelineGroup => ({ id: event.id, events: [event] });
  const groups: TimelineGroup[] = [];
  let previousKey = '';
  for (const event of timeline) {
    const key = getGroupKey(event, timeZone);
    if (key === previousKey) groups.at(-1)?.events.push(event);
    else groups.push(createGroup(event));
    previousKey = key;
  }
  return groups
    .flatMap((group) => (expandedIds.includes(group.id) ? group.events.map(createGroup) : group))
    .reverse();
}
