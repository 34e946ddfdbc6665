import {
  MAX_ASSIGNEE_COUNT,
  MAX_EVENT_LOCATION_COUNT,
  MAX_PLANNED_SAMPLE_COUNT,
} from '../../constants/limits';
import { AppError } from '../AppError';
import type { SamplingEvent } from '../records';
import type { EventDraft } from './eventPlan';

/** A completed or cancelled event keeps its plan as a record. */
export function isEventEditable({ status }: SamplingEvent): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

function checkLimit(errorCode: string, actualCount: number, limit: number): void {
  if (actualCount > limit) {
    throw new AppError(errorCode, `Count ${actualCount} exceeds ${limit}.`, { limit });
  }
}

export function checkLocationCount(locationIds: readonly string[]): void {
  checkLimit('event_location_limit', locationIds.length, MAX_EVENT_LOCATION_COUNT);
}

/** Throws if `draft` exceeds the server's limits, or is to be published without work in it. */
export function checkEventDraft({ values, locationIds, lines, shouldPublish }: EventDraft): void {
  const sampleCount = lines.reduce((total, line) => total + line.locationIds.length, 0);
  checkLimit('event_assignee_limit', values.assigneeIds.length, MAX_ASSIGNEE_COUNT);
  checkLocationCount(locationIds);
  checkLimit('event_sample_limit', sampleCount, MAX_PLANNED_SAMPLE_COUNT);
  if (!shouldPublish) return;
  if (values.assigneeIds.length === 0)
    throw new AppError('event_unassigned', 'assigneeIds is empty.');
  // A gauging round has locations and no planned samples.
  if (locationIds.length === 0)
    throw new AppError('event_without_locations', 'locationIds is empty.');
}
