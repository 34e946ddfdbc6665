import { groupBy, indexById } from '../domain/collections';
import { buildBottleLabel, type PrintableLabel } from '../domain/labels/content';
import type { Sample } from '../domain/records';
import { compareNames } from '../domain/text';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { countPrintsByCode } from './labels';
import { findRecord, listRecordsByKey } from './records';

interface BottleLabels {
  /** Grouped by sample set. Voided bottles have no label and do not count in "2 of 5". */
  labels: PrintableLabel[];
  firstSample: Sample;
  /** The first bottle's location, or its Sample ID when it has none. */
  sourceName: string;
  timeZone: string;
}

function compareBottles(left: Sample, right: Sample): number {
  return (
    Date.parse(left.recordedAt) - Date.parse(right.recordedAt) ||
    compareNames(left.code, right.code)
  );
}

/** `sampleIds` must belong to one project. Returns null when none is on this phone. */
export async function loadBottleLabels(
  executor: SqlExecutor,
  sampleIds: readonly string[],
): Promise<BottleLabels | null> {
  const samples = (await listRecordsByKey(executor, 'samples', 'id', sampleIds)).sort(
    compareBottles,
  );
  const [firstSample] = samples;
  const event = await findRecord(executor, 'samplingEvents', firstSample?.eventId ?? null);
  const project = await findRecord(executor, 'projects', event?.projectId ?? null);
  if (!firstSample || !project) return null;

  const setIds = samples.map((sample) => sample.sampleSetId);
  const samplerIds = samples.map((sample) => sample.collectedBy);
  const codes = samples.map((sample) => sample.code);
  const sampleSets = indexById(await listRecordsByKey(executor, 'sampleSets', 'id', setIds));
  const locationIds = [...sampleSets.values()].map((sampleSet) => sampleSet.locationId);
  const locations = indexById(await listRecordsByKey(executor, 'locations', 'id', locationIds));
  const samplers = indexById(await listRecordsByKey(executor, 'users', 'id', samplerIds));
  const printCounts = await countPrintsByCode(executor, codes);
  const setBottles = (await listRecordsByKey(executor, 'samples', 'sampleSetId', setIds))
    .filter((sample) => !sample.voidReason)
    .sort(compareBottles);

  const labels: PrintableLabel[] = [];
  let sourceName = '';
  for (const [setId, bottles] of groupBy(setBottles, (sample) => sample.sampleSetId)) {
    const sampleSet = sampleSets.get(setId);
    if (!sampleSet) return null;
    const locationName = locations.get(sampleSet.locationId)?.name ?? null;
    sourceName ||= locationName ?? sampleSet.name;
    for (const [index, sample] of bottles.entries()) {
      if (!sampleIds.includes(sample.id)) continue;
      const content = buildBottleLabel({
        sample,
        sampleSet,
        project,
        locationName,
        samplerName: samplers.get(sample.collectedBy)?.displayName ?? '',
        bottleNumber: index + 1,
        bottleCount: bottles.length,
      });
      labels.push({
        ...content,
        sampleId: sample.id,
        coolerId: null,
        printCount: printCounts[sample.code] ?? 0,
      });
    }
  }
  return { labels, firstSample, sourceName, timeZone: project.timeZone };
}
