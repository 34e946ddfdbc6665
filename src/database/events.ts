import type { StoredEvent } from '../domain/planning/eventPlan';
import type { PlannedSample, SamplingEvent } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { findRecord, listRecords } from './records';

const FIELD_RECORD_TABLES = ['samples', 'readings', 'photos', 'locationVisits'];

/** Returns the project's events that are not deleted, latest first. */
export function listProjectEvents(
  executor: SqlExecutor,
  projectId: string,
): Promise<SamplingEvent[]> {
  const clauses = "WHERE projectId = ? AND NOT data ->> 'isDeleted' ORDER BY date DESC";
  return listRecords(executor, 'samplingEvents', clauses, [projectId]);
}

/** Returns the event's planned samples that are not deleted, in plan order. */
export function listPlannedSamples(
  executor: SqlExecutor,
  eventId: string,
): Promise<PlannedSample[]> {
  const clauses = "WHERE eventId = ? AND NOT data ->> 'isDeleted' ORDER BY data ->> 'sortIndex'";
  return listRecords(executor, 'plannedSamples', clauses, [eventId]);
}

export async function findStoredEvent(
  executor: SqlExecutor,
  eventId: string | null,
): Promise<StoredEvent | null> {
  const event = await findRecord(executor, 'samplingEvents', eventId);
  if (event === null || event.isDeleted) return null;
  return { event, plannedSamples: await listPlannedSamples(executor, event.id) };
}

export async function hasFieldRecords(executor: SqlExecutor, eventId: string): Promise<boolean> {
  const selects = FIELD_RECORD_TABLES.map((table) => `SELECT 1 FROM ${table} WHERE eventId = ?`);
  const parameters = selects.map(() => eventId);
  const rows = await executor.queryRows(`${selects.join(' UNION ALL ')} LIMIT 1`, parameters);
  return rows.length > 0;
}
