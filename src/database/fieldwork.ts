import type { WorkContext } from '../domain/fieldwork/collection';
import type { LocationVisit, PlannedSample, Sample, SampleSet } from '../domain/records';
import { compareNames } from '../domain/text';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { findRecord, listRecords, listRecordsByKey } from './records';

const AT_LOCATION = 'WHERE eventId = ? AND locationId IS ?';

/** The plan and the bottles of one location in one event, or of the event's blanks. */
export interface LocationWork extends WorkContext {
  visit: LocationVisit | null;
  plannedSamples: PlannedSample[];
  sampleSets: SampleSet[];
  samples: Sample[];
}

export async function findWorkContext(
  executor: SqlExecutor,
  eventId: string,
  locationId: string | null,
): Promise<WorkContext | null> {
  const event = await findRecord(executor, 'samplingEvents', eventId);
  const project = await findRecord(executor, 'projects', event?.projectId ?? null);
  const location = await findRecord(executor, 'locations', locationId);
  return event && project && { project, event, location };
}

export async function findVisit(
  executor: SqlExecutor,
  eventId: string,
  locationId: string | null,
): Promise<LocationVisit | null> {
  const visits = await listRecords(executor, 'locationVisits', AT_LOCATION, [eventId, locationId]);
  return visits[0] ?? null;
}

/** Returns the bottles of the sets with `sampleSetIds`, voided ones too, in code order. */
export async function listSetSamples(
  executor: SqlExecutor,
  sampleSetIds: readonly string[],
): Promise<Sample[]> {
  const samples = await listRecordsByKey(executor, 'samples', 'sampleSetId', sampleSetIds);
  return samples.sort((left, right) => compareNames(left.code, right.code));
}

export async function findLocationWork(
  executor: SqlExecutor,
  eventId: string,
  locationId: string | null,
): Promise<LocationWork | null> {
  const context = await findWorkContext(executor, eventId, locationId);
  if (context === null || (locationId !== null && context.location === null)) return null;
  const parameters = [eventId, locationId];
  const planClauses = `${AT_LOCATION} AND NOT data ->> 'isDeleted' ORDER BY data ->> 'sortIndex'`;
  const setClauses = `${AT_LOCATION} ORDER BY data ->> 'date', data ->> 'name'`;
  const sampleSets = await listRecords(executor, 'sampleSets', setClauses, parameters);
  return {
    ...context,
    visit: await findVisit(executor, eventId, locationId),
    plannedSamples: await listRecords(executor, 'plannedSamples', planClauses, parameters),
    sampleSets,
    samples: await listSetSamples(
      executor,
      sampleSets.map((sampleSet) => sampleSet.id),
    ),
  };
}
