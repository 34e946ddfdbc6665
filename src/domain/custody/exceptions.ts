import { groupBy, indexById } from '../collections';
import type { CustodyEvent } from '../records';
import type { Bottle } from './contents';
import type { CoolerState } from './coolerState';
import { filterEvents } from './events';

/** Two correct phone clocks differ by less than this. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

type ConflictKind = 'branches' | 'voided_bottle' | 'bottle_in_two_coolers';

/** A fact that an auditor must see. It does not change the verification result. */
export interface CustodyException {
  kind:
    | ConflictKind
    | 'custody_gap'
    | 'seal_not_intact'
    | 'low_accuracy'
    | 'mock_location'
    | 'time_out_of_order';
  events: CustodyEvent[];
  codes: string[];
}

interface ExceptionInput {
  /** Null for a bottle that is in no cooler. */
  state: CoolerState | null;
  bottles: Bottle[];
  timeline: CustodyEvent[];
  /** The codes that another cooler's current seal lists too. */
  sharedCodes: string[];
}

/** A receipt ends its branch, so conflicting branches always start at a common predecessor. */
function listBranchingEvents(coolerEvents: CustodyEvent[]): CustodyEvent[] {
  const events = coolerEvents.filter((event) => event.type !== 'lab_received');
  const siblingGroups = [...groupBy(events, (event) => event.prevEventId).values()];
  return siblingGroups.filter((siblings) => siblings.length > 1).flat();
}

function hasLowAccuracy({ details }: CustodyEvent): boolean {
  return (
    details.isLowAccuracy ||
    ('relinquishedPosition' in details && details.relinquishedPosition.isLowAccuracy)
  );
}

function listBackdatedEvents({ state, bottles, timeline }: ExceptionInput): CustodyEvent[] {
  const eventById = indexById(timeline);
  const collectedEvents = bottles.flatMap((bottle) => filterEvents(bottle.events, 'collected'));
  return timeline.filter((event) =>
    [eventById.get(event.prevEventId), ...(event === state?.seal ? collectedEvents : [])].some(
      (previous) =>
        previous &&
        Date.parse(previous.deviceTime) - Date.parse(event.deviceTime) > CLOCK_TOLERANCE_MS,
    ),
  );
}

export function listExceptions(input: ExceptionInput): CustodyException[] {
  const { state, bottles, timeline, sharedCodes } = input;
  const receipts = filterEvents(state?.events ?? [], 'lab_received');
  const voidedBottles = bottles.filter(({ sample }) => state?.seal && sample?.voidReason);
  const exceptions: (Pick<CustodyException, 'kind'> & Partial<CustodyException>)[] = [
    { kind: 'custody_gap', events: state?.hasCustodyGap ? receipts : [] },
    { kind: 'branches', events: listBranchingEvents(state?.events ?? []) },
    { kind: 'voided_bottle', codes: voidedBottles.map((bottle) => bottle.code) },
    { kind: 'bottle_in_two_coolers', codes: sharedCodes },
    { kind: 'seal_not_intact', events: receipts.filter(({ details }) => !details.isSealIntact) },
    { kind: 'low_accuracy', events: timeline.filter(hasLowAccuracy) },
    { kind: 'mock_location', events: timeline.filter(({ details }) => details.isMockLocation) },
    { kind: 'time_out_of_order', events: listBackdatedEvents(input) },
  ];
  return exceptions
    .map((exception) => ({ events: [], codes: [], ...exception }))
    .filter(({ events, codes }) => events.length + codes.length > 0);
}
