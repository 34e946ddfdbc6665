import type { PlannedSample, SamplingEvent } from '../records';

export type LineValues = Omit<
  PlannedSample,
  'id' | 'eventId' | 'locationId' | 'sortIndex' | 'isDeleted'
>;

/** The same planned sample at one or more locations. */
export interface PlanLine {
  values: LineValues;
  sortIndex: number;
  /** `[null]` for a blank. */
  locationIds: (string | null)[];
  /** The rows that the line was read from. Empty for a new line. */
  storedSamples: PlannedSample[];
}

export type EventValues = Pick<
  SamplingEvent,
  | 'name'
  | 'date'
  | 'endDate'
  | 'assigneeIds'
  | 'instructions'
  | 'labInstructions'
  | 'turnaroundDays'
>;

export interface EventPlan {
  locationIds: string[];
  lines: PlanLine[];
}

/** What the event editor saves. */
export interface EventDraft extends EventPlan {
  values: EventValues;
  shouldPublish: boolean;
}

export interface StoredEvent {
  event: SamplingEvent;
  plannedSamples: PlannedSample[];
}
