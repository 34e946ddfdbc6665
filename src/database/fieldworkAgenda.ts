import { groupBy, indexById } from '../domain/collections';
import { type AgendaSection, getAgendaSection } from '../domain/fieldwork/agenda';
import type { EventProgress } from '../domain/fieldwork/progress';
import { findEarliestDeadline, type HoldDeadline } from '../domain/holdTimes';
import type { Project, SamplingEvent } from '../domain/records';
import { getCalendarDate } from '../domain/times';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { loadBottleStates } from './custodyBottles';
import { loadEventProgress } from './progress';
import { listRecords, listRecordsByKey } from './records';

export interface AgendaEntry {
  event: SamplingEvent;
  project: Project;
  section: AgendaSection;
  /** Loaded for today's events only. */
  progress: EventProgress | null;
  /** The earliest among the bottles that no lab has received. */
  deadline: HoldDeadline | null;
}

export const PAST_EVENT_PAGE_SIZE = 10;

const IS_ASSIGNED = `NOT data ->> 'isDeleted'
  AND ? IN (SELECT value FROM json_each(data, '$.assigneeIds'))`;

const OPEN_CLAUSES = `WHERE status IN ('published', 'in_progress') AND ${IS_ASSIGNED}
  ORDER BY date, data ->> 'name'`;

// With `+status`, SQLite reads the index on project and date, and stops at the limit.
const PAST_CLAUSES = `WHERE projectId IN (SELECT id FROM projects WHERE NOT data ->> 'archived')
  AND +status IN ('completed', 'cancelled') AND ${IS_ASSIGNED} ORDER BY date DESC LIMIT ?`;

/**
 * Returns the open events of `userId`, earliest first, then up to `pastLimit` past ones, latest
 * first. `time` is the phone's, in ISO form.
 */
export async function loadAgenda(
  executor: SqlExecutor,
  userId: string,
  time: string,
  pastLimit: number,
): Promise<AgendaEntry[]> {
  const projects = await listRecords(executor, 'projects', "WHERE NOT data ->> 'archived'");
  const projectsById = indexById(projects);
  const timeZones = [...new Set(projects.map((project) => project.timeZone))];
  const datesByZone = new Map(timeZones.map((zone) => [zone, getCalendarDate(time, zone)]));
  const events = [
    ...(await listRecords(executor, 'samplingEvents', OPEN_CLAUSES, [userId])),
    ...(await listRecords(executor, 'samplingEvents', PAST_CLAUSES, [userId, pastLimit])),
  ];
  const entries = events.flatMap((event) => {
    const project = projectsById.get(event.projectId);
    if (!project) return [];
    return { event, project, section: getAgendaSection(event, datesByZone.get(project.timeZone)!) };
  });
  const todaysEvents = entries
    .filter(({ section }) => section === 'today')
    .map(({ event }) => event);
  const progressByEventId = await loadEventProgress(executor, todaysEvents);
  const samples = await listRecordsByKey(
    executor,
    'samples',
    'eventId',
    Object.keys(progressByEventId),
  );
  const states = await loadBottleStates(executor, samples);
  const unreceivedSamples = groupBy(
    samples.filter((sample) => !['received', 'rejected'].includes(states[sample.id]!.status)),
    (sample) => sample.eventId,
  );
  return entries.map((entry) => ({
    ...entry,
    progress: progressByEventId[entry.event.id] ?? null,
    deadline: findEarliestDeadline(unreceivedSamples.get(entry.event.id) ?? []),
  }));
}
