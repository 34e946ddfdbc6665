import { groupBy, indexById } from '../domain/collections';
import {
  buildEventProgress,
  buildLocationProgress,
  type EventProgress,
  type LocationTotals,
  type PlanCounts,
} from '../domain/fieldwork/progress';
import type { Location, LocationVisit, SamplingEvent } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { IN_JSON_ARRAY, listRecordsByKey } from './records';

interface LocationCounts extends LocationTotals {
  eventId: string;
  locationId: string | null;
  setCount: number;
  observationCount: number;
}

const LINE_COUNTS_SQL = `
  SELECT eventId, locationId, data ->> 'count' AS plannedCount,
    MIN(data ->> 'count', (
      SELECT COUNT(*) FROM samples WHERE plannedSampleId = plannedSamples.id AND voidReason = ''
    )) AS collectedCount,
    NULLIF(data ->> 'qcType', 'none') AS qcType
  FROM plannedSamples WHERE eventId ${IN_JSON_ARRAY} AND NOT data ->> 'isDeleted'`;

const LOCATION_COUNTS_SQL = `
  SELECT eventId, locationId, MIN(qcType) AS qcType, SUM(plannedCount) AS plannedCount,
    SUM(collectedCount) AS collectedCount, SUM(bottleCount) AS bottleCount,
    SUM(setCount) AS setCount, SUM(observationCount) AS observationCount
  FROM (
    SELECT *, 0 AS bottleCount, 0 AS setCount, 0 AS observationCount FROM (${LINE_COUNTS_SQL})
    UNION ALL
    SELECT eventId, locationId, 0, 0, NULL,
      (SELECT COUNT(*) FROM samples WHERE sampleSetId = sampleSets.id AND voidReason = ''), 1, 0
    FROM sampleSets WHERE eventId ${IN_JSON_ARRAY}
    UNION ALL
    SELECT eventId, locationId, 0, 0, NULL, 0, 0, COUNT(*)
    FROM readings WHERE eventId ${IN_JSON_ARRAY} GROUP BY eventId, locationId
    UNION ALL
    SELECT eventId, locationId, 0, 0, NULL, 0, 0, COUNT(*)
    FROM photos WHERE eventId ${IN_JSON_ARRAY} AND NOT data ->> 'isDeleted'
    GROUP BY eventId, locationId
  ) GROUP BY eventId, locationId`;

function pickTotals(counts: Partial<LocationTotals> = {}): LocationTotals {
  const { plannedCount = 0, collectedCount = 0, bottleCount = 0, qcType = null } = counts;
  return { plannedCount, collectedCount, bottleCount, qcType };
}

/** An event's locations are its planned ones, then those with a visit or a sample set. */
function assembleProgress(
  event: SamplingEvent,
  rows: LocationCounts[],
  visits: LocationVisit[],
  locationsById: Map<string | null, Location>,
): EventProgress {
  const rowsByLocationId = new Map(rows.map((row) => [row.locationId, row]));
  const visitsByLocationId = new Map(visits.map((visit) => [visit.locationId, visit]));
  const locationIds = new Set([
    ...event.locationIds.filter((id) => !locationsById.get(id)?.isDeleted),
    ...visitsByLocationId.keys(),
    ...rows.filter((row) => row.setCount > 0).map((row) => row.locationId),
  ]);
  const locations = [...locationIds]
    .flatMap((id) => locationsById.get(id) ?? [])
    .map((location) => {
      const row = rowsByLocationId.get(location.id);
      const hasRecords = row !== undefined && row.setCount + row.observationCount > 0;
      const visit = visitsByLocationId.get(location.id) ?? null;
      return buildLocationProgress(location, visit, pickTotals(row), hasRecords);
    });
  return buildEventProgress(locations, pickTotals(rowsByLocationId.get(null)));
}

/** Returns the progress of each of `events` by event id, in three queries. */
export async function loadEventProgress(
  executor: SqlExecutor,
  events: readonly SamplingEvent[],
): Promise<Record<string, EventProgress>> {
  const eventIds = events.map((event) => event.id);
  const rows = await executor.queryRows<LocationCounts>(
    LOCATION_COUNTS_SQL,
    Array<string>(4).fill(JSON.stringify(eventIds)),
  );
  const visits = await listRecordsByKey(executor, 'locationVisits', 'eventId', eventIds);
  const locationsById = indexById(
    await listRecordsByKey(executor, 'locations', 'id', [
      ...events.flatMap((event) => event.locationIds),
      ...[...rows, ...visits].map(({ locationId }) => locationId),
    ]),
  );
  const rowsByEventId = groupBy(rows, (row) => row.eventId);
  const visitsByEventId = groupBy(visits, (visit) => visit.eventId);
  return Object.fromEntries(
    events.map((event) => [
      event.id,
      assembleProgress(
        event,
        rowsByEventId.get(event.id) ?? [],
        visitsByEventId.get(event.id) ?? [],
        locationsById,
      ),
    ]),
  );
}

/** Returns the totals of a progress bar by event id. An event without a plan has no entry. */
export async function countPlannedBottles(
  executor: SqlExecutor,
  eventIds: readonly string[],
): Promise<Record<string, PlanCounts>> {
  const rows = await executor.queryRows<PlanCounts & { eventId: string }>(
    `SELECT eventId, SUM(plannedCount) AS plannedCount, SUM(collectedCount) AS collectedCount
     FROM (${LINE_COUNTS_SQL}) GROUP BY eventId`,
    [JSON.stringify(eventIds)],
  );
  return Object.fromEntries(rows.map(({ eventId, ...counts }) => [eventId, counts]));
}
