import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { t } from '../../i18n';
import type { Location, SamplingEvent, User } from '../records';
import { formatCalendarDate } from '../times';
import type { EventPlan, EventValues } from './eventPlan';

/** An event at a larger site rarely visits every location. */
const MAX_PRESELECTED_LOCATION_COUNT = 50;

export function pickEventValues(event: SamplingEvent): EventValues {
  const { name, date, endDate, assigneeIds, instructions, labInstructions, turnaroundDays } = event;
  return { name, date, endDate, assigneeIds, instructions, labInstructions, turnaroundDays };
}

/** Returns the end date that keeps the event's duration when it starts on `newDate`. */
export function shiftEndDate(
  { date, endDate }: Pick<EventValues, 'date' | 'endDate'>,
  newDate: string,
): string | null {
  if (endDate === null) return null;
  const dayCount = Math.max(differenceInCalendarDays(parseISO(endDate), parseISO(date)), 0);
  return format(addDays(parseISO(newDate), dayCount), 'yyyy-MM-dd');
}

export function createEventValues(date: string, assignableUsers: User[]): EventValues {
  const technicians = assignableUsers.filter((user) => user.role === 'tech');
  const candidates = technicians.length > 0 ? technicians : assignableUsers;
  return {
    name: t('projects.eventEditor.defaultName', { quarter: formatCalendarDate(date, 'QQQ yyyy') }),
    date,
    endDate: null,
    assigneeIds: candidates.length === 1 ? candidates.map((user) => user.id) : [],
    instructions: '',
    labInstructions: '',
    turnaroundDays: null,
  };
}

export function createEventPlan(locations: Location[]): EventPlan {
  const preselected = locations.length <= MAX_PRESELECTED_LOCATION_COUNT ? locations : [];
  return { locationIds: preselected.map((location) => location.id), lines: [] };
}

/** Moves `source` to `date`, with the quarter, month and year of its own date in its name. */
export function copyEventValues(
  source: SamplingEvent,
  date: string,
  assignableUsers: User[],
): EventValues {
  let { name } = source;
  for (const pattern of ['QQQ', 'MMMM', 'yyyy']) {
    const period = new RegExp(`\\b${formatCalendarDate(source.date, pattern)}\\b`);
    name = name.replace(period, formatCalendarDate(date, pattern));
  }
  return {
    ...pickEventValues(source),
    name,
    date,
    endDate: shiftEndDate(source, date),
    assigneeIds: source.assigneeIds.filter((id) => assignableUsers.some((user) => user.id === id)),
  };
}
