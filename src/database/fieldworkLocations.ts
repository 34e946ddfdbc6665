import { findNextLocation, type LocationStatus } from '../domain/fieldwork/progress';
import { isClearlyNearer } from '../domain/fieldwork/proximity';
import { RADIANS_PER_DEGREE } from '../domain/geometry';
import type { RecordPosition } from '../domain/position';
import type { Analysis, Location, PlannedSample, Reading } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { listCatalog } from './catalog';
import { listPlannedSamples } from './events';
import { findLocationWork, type LocationWork } from './fieldwork';
import { countPhotos } from './photos';
import { loadEventProgress } from './progress';
import { findLatestWaterLevel, findPurgeStatus } from './readings';
import { listRecords } from './records';
import { listUnprintedSampleIds } from './samples';

export interface CollectionState extends LocationWork {
  unprintedSampleIds: string[];
  /** True when the purge log is not stable and nobody has given a reason to sample yet. */
  needsUnstableReason: boolean;
}

export interface LocationOverview extends CollectionState {
  location: Location;
  status: LocationStatus;
  nextLocation: Location | null;
  waterLevel: Reading | null;
  readingCount: number;
  photoCount: number;
}

export interface SampleSources extends CollectionState {
  eventPlan: PlannedSample[];
  catalog: Analysis[];
}

export async function findCollectionState(
  executor: SqlExecutor,
  eventId: string,
  locationId: string | null,
): Promise<CollectionState | null> {
  const work = await findLocationWork(executor, eventId, locationId);
  if (work === null) return null;
  const purge = locationId === null ? null : await findPurgeStatus(executor, eventId, locationId);
  return {
    ...work,
    unprintedSampleIds: await listUnprintedSampleIds(executor, work.samples),
    needsUnstableReason: purge?.isStable === false && !work.visit?.unstableReason,
  };
}

export async function findLocationOverview(
  executor: SqlExecutor,
  eventId: string,
  locationId: string,
): Promise<LocationOverview | null> {
  const state = await findCollectionState(executor, eventId, locationId);
  if (!state?.location) return null;
  const progress = (await loadEventProgress(executor, [state.event]))[eventId]!;
  const [readings] = await executor.queryRows<{ rowCount: number }>(
    'SELECT COUNT(*) AS rowCount FROM readings WHERE eventId = ? AND locationId = ?',
    [eventId, locationId],
  );
  return {
    ...state,
    location: state.location,
    status:
      progress.locations.find(({ location }) => location.id === locationId)?.status ?? 'pending',
    nextLocation: findNextLocation(progress)?.location ?? null,
    waterLevel: await findLatestWaterLevel(executor, eventId, locationId),
    readingCount: readings!.rowCount,
    photoCount: await countPhotos(executor, eventId, locationId),
  };
}

export async function findSampleSources(
  executor: SqlExecutor,
  eventId: string,
  locationId: string | null,
): Promise<SampleSources | null> {
  const state = await findCollectionState(executor, eventId, locationId);
  if (state === null) return null;
  const eventPlan = await listPlannedSamples(executor, eventId);
  return { ...state, eventPlan, catalog: await listCatalog(executor) };
}

/** Searches the whole project, because the wrong well may not be part of the event. */
export async function findNearerLocation(
  executor: SqlExecutor,
  target: Location,
  position: RecordPosition,
): Promise<Location | null> {
  // No location can be nearer than the fix itself.
  if (position.lat === null || !isClearlyNearer(position, position, target)) return null;
  const [nearest] = await listRecords(
    executor,
    'locations',
    `WHERE projectId = ?1 AND NOT data ->> 'isDeleted' AND data ->> 'lat' IS NOT NULL
     ORDER BY (data ->> 'lat' - ?2) * (data ->> 'lat' - ?2)
       + (data ->> 'lon' - ?3) * (data ->> 'lon' - ?3) * ?4 LIMIT 1`,
    [
      target.projectId,
      position.lat,
      position.lon,
      Math.cos(position.lat * RADIANS_PER_DEGREE) ** 2,
    ],
  );
  return nearest && isClearlyNearer(position, nearest, target) ? nearest : null;
}
