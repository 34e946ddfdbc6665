import type { WorkContext } from '../domain/fieldwork/collection';
import type { LocationVisit, Sample, SampleSet } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { type BottleState, loadBottleStates } from './custodyBottles';
import { findVisit, findWorkContext, listSetSamples } from './fieldwork';
import { countPrintsByCode } from './labels';
import { findRecord, listRecordsByKey } from './records';

export type SetBottle = Sample & BottleState & { labelPrintCount: number };

export interface SampleSetDetails extends WorkContext {
  sampleSet: SampleSet;
  parentSet: SampleSet | null;
  visit: LocationVisit | null;
  collectorNames: string[];
  bottles: SetBottle[];
}

/** A voided bottle needs no label. */
export async function listUnprintedSampleIds(
  executor: SqlExecutor,
  samples: readonly Sample[],
): Promise<string[]> {
  const printCounts = await countPrintsByCode(
    executor,
    samples.map((sample) => sample.code),
  );
  return samples
    .filter(({ code, voidReason }) => !voidReason && !printCounts[code])
    .map(({ id }) => id);
}

export async function findSampleSetDetails(
  executor: SqlExecutor,
  sampleSetId: string,
): Promise<SampleSetDetails | null> {
  const sampleSet = await findRecord(executor, 'sampleSets', sampleSetId);
  if (sampleSet === null) return null;
  const context = await findWorkContext(executor, sampleSet.eventId, sampleSet.locationId);
  if (context === null) return null;
  const samples = await listSetSamples(executor, [sampleSetId]);
  const states = await loadBottleStates(executor, samples);
  const printCounts = await countPrintsByCode(
    executor,
    samples.map((sample) => sample.code),
  );
  const collectorIds = samples.map((sample) => sample.collectedBy);
  const collectors = await listRecordsByKey(executor, 'users', 'id', collectorIds);
  return {
    ...context,
    sampleSet,
    parentSet: await findRecord(executor, 'sampleSets', sampleSet.parentSetId),
    visit: await findVisit(executor, sampleSet.eventId, sampleSet.locationId),
    collectorNames: collectors.map((user) => user.displayName),
    bottles: samples.map((sample) => ({
      ...sample,
      ...states[sample.id]!,
      labelPrintCount: printCounts[sample.code] ?? 0,
    })),
  };
}
