import type { EventEditorData } from '../../../database/eventsPlanning';
import {
  copyEventValues,
  createEventPlan,
  createEventValues,
  pickEventValues,
} from '../../../domain/planning/eventDefaults';
import type { EventPlan, EventValues, StoredEvent } from '../../../domain/planning/eventPlan';
import { copyEventPlan, readEventPlan } from '../../../domain/planning/planLines';
import { getCalendarDate } from '../../../domain/times';

interface InitialState {
  /** Null when saving creates an event. */
  original: StoredEvent | null;
  values: EventValues;
  plan: EventPlan;
}

export function createInitialState(
  { project, locations, storedEvent, assignableUsers }: EventEditorData,
  isCopy: boolean,
  currentTime: Date,
): InitialState {
  const today = getCalendarDate(currentTime, project.timeZone);
  if (storedEvent === null) {
    return {
      original: null,
      values: createEventValues(today, assignableUsers),
      plan: createEventPlan(locations),
    };
  }
  if (isCopy) {
    return {
      original: null,
      values: copyEventValues(storedEvent.event, today, assignableUsers),
      plan: copyEventPlan(storedEvent, new Set(locations.map((location) => location.id))),
    };
  }
  return {
    original: storedEvent,
    values: pickEventValues(storedEvent.event),
    plan: readEventPlan(storedEvent),
  };
}
