import type { CustodyEvent } from '../records';
import type { Bottle } from './contents';
import { type CoolerState, findSeal, findSealCode } from './coolerState';
import { sortChain } from './order';

/** A seal follows the collection and packing of its bottles, regardless of `deviceTime`. */
function listEventsBefore({ code, events }: Bottle, coolerEvent: CustodyEvent): CustodyEvent[] {
  const isSealed =
    'samples' in coolerEvent.details &&
    coolerEvent.details.samples.some((entry) => entry.code === code);
  const packingIndex = events.findIndex(
    (event) => event.type === 'packed' && event.details.coolerId === coolerEvent.subjectId,
  );
  const isEarlier = events.map((event) => event.deviceTime <= coolerEvent.deviceTime);
  const lastIndex = Math.max(isEarlier.lastIndexOf(true), ...(isSealed ? [packingIndex, 0] : []));
  return events.slice(0, lastIndex + 1);
}

/** Merges the bottles' chains into `coolerEvents`, oldest first. Each chain keeps its own order. */
export function buildTimeline(coolerEvents: CustodyEvent[], bottles: Bottle[]): CustodyEvent[] {
  const bottleEvents = sortChain(bottles.flatMap((bottle) => bottle.events));
  const events = coolerEvents.flatMap((coolerEvent) => {
    const earlierEvents = new Set(
      bottles.flatMap((bottle) => listEventsBefore(bottle, coolerEvent)),
    );
    return [...bottleEvents.filter((event) => earlierEvents.has(event)), coolerEvent];
  });
  return [...new Set([...events, ...bottleEvents])];
}

/** Returns the cooler's events under the seals that list the bottle `code`. */
export function listEventsWhileInside({ events }: CoolerState, code: string): CustodyEvent[] {
  return events.filter((event) => {
    const seal = findSeal(events, findSealCode(events, event));
    return seal?.details.samples.some((entry) => entry.code === code);
  });
}
