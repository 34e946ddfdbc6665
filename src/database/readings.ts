import type { WorkContext } from '../domain/fieldwork/collection';
import { groupPurgeRows } from '../domain/readings/purgeRows';
import { assessStabilization, getPurgeCriteria } from '../domain/readings/stabilization';
import type { Location, Reading } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { findWorkContext } from './fieldwork';
import { listRecords } from './records';

export type VisitKey = Pick<Reading, 'eventId' | 'locationId'>;

export interface LocationReadings extends WorkContext {
  visitKey: VisitKey;
  location: Location;
  /** Oldest first, voided ones included. */
  readings: Reading[];
}

interface PurgeStatus {
  rowCount: number;
  stableCount: number;
  criterionCount: number;
  isStable: boolean;
}

export async function findLocationReadings(
  executor: SqlExecutor,
  eventId: string,
  locationId: string,
): Promise<LocationReadings | null> {
  const context = await findWorkContext(executor, eventId, locationId);
  if (!context?.location) return null;
  const clauses = 'WHERE eventId = ? AND locationId = ? ORDER BY +takenAt, rowid';
  const readings = await listRecords(executor, 'readings', clauses, [eventId, locationId]);
  return { ...context, location: context.location, visitKey: { eventId, locationId }, readings };
}

export async function findLatestWaterLevel(
  executor: SqlExecutor,
  eventId: string,
  locationId: string,
): Promise<Reading | null> {
  const [reading] = await listRecords(
    executor,
    'readings',
    `WHERE eventId = ? AND locationId = ? AND data ->> 'parameter' = 'depth_to_water'
       AND data ->> 'voidReason' = '' ORDER BY +takenAt DESC LIMIT 1`,
    [eventId, locationId],
  );
  return reading ?? null;
}

/** Returns null when the location has no purge log in this event. */
export async function findPurgeStatus(
  executor: SqlExecutor,
  eventId: string,
  locationId: string,
): Promise<PurgeStatus | null> {
  const records = await findLocationReadings(executor, eventId, locationId);
  const rows = groupPurgeRows(records?.readings ?? []);
  if (!records || rows.length === 0) return null;
  const trends = assessStabilization(rows, getPurgeCriteria(records.project));
  const stableCount = trends.filter((trend) => trend.isStable).length;
  const isStable = stableCount === trends.length;
  return { rowCount: rows.length, stableCount, criterionCount: trends.length, isStable };
}

/** Returns the location's readings from the last event that measured it before, newest first. */
export function listPreviousReadings(
  executor: SqlExecutor,
  eventId: string,
  locationId: string,
): Promise<Reading[]> {
  return listRecords(
    executor,
    'readings',
    `WHERE locationId = ?2 AND data ->> 'voidReason' = '' AND eventId = (
       SELECT eventId FROM readings AS earlier
       WHERE locationId = ?2 AND eventId != ?1 AND data ->> 'voidReason' = '' AND NOT EXISTS (
         SELECT 1 FROM readings WHERE eventId = ?1 AND locationId = ?2 AND +takenAt < earlier.takenAt)
       ORDER BY takenAt DESC LIMIT 1)
     ORDER BY +takenAt DESC`,
    [eventId, locationId],
  );
}
