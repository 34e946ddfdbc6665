import type { SamplingEvent } from '../records';

export type AgendaSection = 'today' | 'unfinished' | 'upcoming' | 'past';

export function isEventOpen({ status }: Pick<SamplingEvent, 'status'>): boolean {
  return status === 'published' || status === 'in_progress';
}

/** `today` is the calendar date in the project's time zone. Work that started early is today's. */
export function getAgendaSection(
  event: Pick<SamplingEvent, 'status' | 'date' | 'endDate'>,
  today: string,
): AgendaSection {
  if (!isEventOpen(event)) return 'past';
  if ((event.endDate ?? event.date) < today) return 'unfinished';
  return event.date > today && event.status === 'published' ? 'upcoming' : 'today';
}
