import type { PlanCounts } from '../domain/fieldwork/progress';
import type { StoredEvent } from '../domain/planning/eventPlan';
import type { Analysis, User } from '../domain/records';
import { compareNames } from '../domain/text';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { listCatalog } from './catalog';
import { findStoredEvent, hasFieldRecords } from './events';
import { countPlannedBottles } from './progress';
import { findSite, type Site } from './projects';
import { findRecord, listRecords, listRecordsByKey } from './records';

export interface EventEditorData extends Site {
  /** The event to edit or to copy. */
  storedEvent: StoredEvent | null;
  assignableUsers: User[];
  catalog: Analysis[];
}

/** `locations` are the event's, deleted ones included. */
export interface EventOverview extends StoredEvent, Site {
  assignees: User[];
  counts: PlanCounts | null;
  hasFieldRecords: boolean;
}

const ASSIGNABLE_USER_CLAUSES = `WHERE data ->> 'active' AND data ->> 'role' IN ('tech', 'pm', 'owner')
  ORDER BY data ->> 'role' != 'tech', data ->> 'displayName' COLLATE NOCASE`;

export async function findEventEditorData(
  executor: SqlExecutor,
  projectId: string,
  eventId: string | null,
): Promise<EventEditorData | null> {
  const site = await findSite(executor, projectId);
  const storedEvent = await findStoredEvent(executor, eventId);
  if (site === null || (eventId !== null && storedEvent === null)) return null;
  return {
    ...site,
    storedEvent,
    assignableUsers: await listRecords(executor, 'users', ASSIGNABLE_USER_CLAUSES),
    catalog: await listCatalog(executor),
  };
}

export async function findEventOverview(
  executor: SqlExecutor,
  eventId: string,
): Promise<EventOverview | null> {
  const storedEvent = await findStoredEvent(executor, eventId);
  const project = await findRecord(executor, 'projects', storedEvent?.event.projectId ?? null);
  if (storedEvent === null || project === null) return null;
  const { locationIds, assigneeIds } = storedEvent.event;
  const locations = await listRecordsByKey(executor, 'locations', 'id', locationIds);
  return {
    ...storedEvent,
    project,
    locations: locations.sort((left, right) => compareNames(left.name, right.name)),
    assignees: await listRecordsByKey(executor, 'users', 'id', assigneeIds),
    counts: (await countPlannedBottles(executor, [eventId]))[eventId] ?? null,
    hasFieldRecords: await hasFieldRecords(executor, eventId),
  };
}
