import type { RecordPosition } from '../position';
import type { CustodyEvent } from '../records';

export type EventType = CustodyEvent['type'];
export type EventOf<Type extends EventType> = Extract<CustodyEvent, { type: Type }>;

/** What a new event needs of the event that it extends. */
export type EventLink = Pick<CustodyEvent, 'id' | 'hash'>;

export function filterEvents<Type extends EventType>(
  events: readonly CustodyEvent[],
  ...types: Type[]
): EventOf<Type>[] {
  return events.filter((event): event is EventOf<Type> => types.includes(event.type as Type));
}

export function getEventPosition({ lat, lon, details }: CustodyEvent): RecordPosition {
  return { lat, lon, accuracyM: details.accuracyM, isLowAccuracy: details.isLowAccuracy };
}

/** Returns the user who recorded `event`. After a cooler's event, that user is the custodian. */
export function getEventAuthor(event: CustodyEvent): { id: string; displayName: string } {
  return {
    id: event.toUserId ?? event.fromUserId ?? '',
    displayName: event.details.toUserName ?? event.details.fromUserName ?? '',
  };
}
