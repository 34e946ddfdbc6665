import { indexById } from '../domain/collections';
import { type CoolerOverview, listSamples } from '../domain/coolers/overview';
import { type Bottle, buildAbsentBottle } from '../domain/custody/contents';
import type { Project } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { findCoolerOverview } from './coolerLists';
import { countPrintsByCode } from './labels';
import { listRecords, listRecordsByKey } from './records';

/** These bound the search for unpacked bottles. An older bottle can still be scanned or typed. */
const MAX_SEARCHED_EVENT_COUNT = 30;
const MAX_SEARCHED_SET_COUNT = 300;

// A cooler cannot hold a bottle collected after its receipt. The month allows for a wrong clock.
const UNPACKED_SAMPLES_CLAUSES = `WHERE rowid IN (
  WITH searchedSets AS (
    SELECT id, data ->> 'date' AS date FROM sampleSets WHERE eventId IN (
      SELECT id FROM samplingEvents WHERE projectId = ?1
      AND EXISTS (SELECT 1 FROM sampleSets WHERE eventId = samplingEvents.id)
      ORDER BY date DESC LIMIT ${MAX_SEARCHED_EVENT_COUNT}
    ) OR eventId IN (
      SELECT id FROM samplingEvents WHERE status IN ('published', 'in_progress') AND +projectId = ?1
    ) ORDER BY date DESC, rowid DESC LIMIT ${MAX_SEARCHED_SET_COUNT}
  ), searchedCoolers AS (
    SELECT data FROM coolers WHERE +projectId = ?1 AND (status IN ('open', 'sealed', 'in_transit')
      OR status = 'received' AND receivedAt > (SELECT date(min(date), '-1 month') FROM searchedSets))
  )
  SELECT rowid FROM samples WHERE voidReason = '' AND sampleSetId IN (SELECT id FROM searchedSets)
  AND id NOT IN (SELECT value FROM searchedCoolers, json_each(searchedCoolers.data, '$.sampleIds'))
) ORDER BY +code`;

const PACKABLE_PROJECTS_SQL = `
  SELECT id, data ->> 'name' AS name, data ->> 'labId' AS labId,
    (SELECT count(*) FROM coolers WHERE projectId = projects.id) AS coolerCount
  FROM projects
  WHERE NOT data ->> 'archived' OR EXISTS (SELECT 1 FROM samplingEvents WHERE projectId = projects.id)
  ORDER BY (
    SELECT max(date) FROM samplingEvents WHERE projectId = projects.id
    AND EXISTS (SELECT 1 FROM samples WHERE eventId = samplingEvents.id)
  ) DESC, name`;

export interface CoolerDetails extends CoolerOverview {
  /** The project's bottles that are in no cooler. Empty unless this cooler is open. */
  unpackedBottles: Bottle[];
  /** The set id of each valid bottle, in any cooler, of the sets that this cooler holds. */
  siblingSetIds: string[];
  printCountByCode: Record<string, number>;
}

interface PackableProject extends Pick<Project, 'id' | 'name' | 'labId'> {
  coolerCount: number;
}

async function listUnpackedBottles(
  executor: SqlExecutor,
  { cooler, bottles }: CoolerOverview,
): Promise<Bottle[]> {
  if (cooler.status !== 'open') return [];
  const packedCodes = new Set(bottles.map((bottle) => bottle.code));
  const samples = await listRecords(executor, 'samples', UNPACKED_SAMPLES_CLAUSES, [
    cooler.projectId,
  ]);
  const setIds = samples.map((sample) => sample.sampleSetId);
  const setById = indexById(await listRecordsByKey(executor, 'sampleSets', 'id', setIds));
  return samples
    .filter((sample) => !packedCodes.has(sample.code))
    .map((sample) => ({
      ...buildAbsentBottle(sample.code),
      sample,
      sampleSet: setById.get(sample.sampleSetId) ?? null,
    }));
}

export async function findCoolerDetails(
  executor: SqlExecutor,
  coolerId: string,
): Promise<CoolerDetails | null> {
  const overview = await findCoolerOverview(executor, coolerId);
  if (overview === null) return null;
  const { bottles, cooler } = overview;
  const setIds = listSamples(bottles).map((sample) => sample.sampleSetId);
  const siblings = await listRecordsByKey(executor, 'samples', 'sampleSetId', setIds);
  const codes = [cooler.sealCode ?? '', ...bottles.map((bottle) => bottle.code)];
  return {
    ...overview,
    unpackedBottles: await listUnpackedBottles(executor, overview),
    siblingSetIds: siblings.flatMap((sample) => (sample.voidReason ? [] : sample.sampleSetId)),
    printCountByCode: await countPrintsByCode(executor, codes),
  };
}

/** Returns the most recently sampled project first. */
export function listPackableProjects(executor: SqlExecutor): Promise<PackableProject[]> {
  return executor.queryRows<PackableProject>(PACKABLE_PROJECTS_SQL);
}
