import { findLocationWork, type LocationWork } from '../../database/fieldwork';
import { findRecord } from '../../database/records';
import { AppError } from '../../domain/AppError';
import { groupBy, indexById } from '../../domain/collections';
import {
  checkCollectionLines,
  type CollectionLine,
  findWorkBlocker,
  listRemainingLines,
} from '../../domain/fieldwork/collection';
import { getMaterialKey, hasParent } from '../../domain/fieldwork/sampleSets';
import type { PositionStamp } from '../../domain/position';
import type { ActionData, CustodyEvent, Sample, SampleSet } from '../../domain/records';
import { createCollectedEvent } from '../custody/createCustodyEvent';
import { type CommandScope, runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { buildSetCollection, type SetCollection } from './buildSetCollection';
import { buildVisit } from './buildVisit';

export interface CollectionRequest {
  eventId: string;
  /** Null for blanks. */
  locationId: string | null;
  lines: CollectionLine[];
  position: PositionStamp;
  isComposite?: boolean;
  /** Why the well is sampled before its purge readings are stable. */
  unstableReason?: string;
  /** The id of the first bottle. A form creates it once, so that a repeated submit is refused. */
  firstSampleId?: string;
}

async function loadCheckedWork(
  { transaction, account }: CommandScope,
  { eventId, locationId, lines, firstSampleId }: CollectionRequest,
): Promise<LocationWork> {
  const work = await findLocationWork(transaction, eventId, locationId);
  if (work === null || findWorkBlocker(work, account) !== null) {
    throw new AppError('work_closed', `Event ${eventId} accepts no work at ${locationId}.`);
  }
  checkCollectionLines(lines, listRemainingLines(work.plannedSamples, work.samples));
  if (await findRecord(transaction, 'samples', firstSampleId ?? null)) {
    throw new AppError('already_collected', `Sample ${firstSampleId} exists.`);
  }
  return work;
}

/** Parents are built before the QC sets that cite them. */
async function buildCollections(
  scope: CommandScope,
  work: LocationWork,
  { lines, position, isComposite = false, firstSampleId }: CollectionRequest,
): Promise<SetCollection[]> {
  const sortedLines = lines
    .filter((line) => line.count > 0)
    .sort((left, right) => Number(hasParent(left)) - Number(hasParent(right)));
  const presetIds = [firstSampleId];
  const collections: SetCollection[] = [];
  for (const setLines of groupBy(sortedLines, getMaterialKey).values()) {
    const knownSets = indexById([...work.sampleSets, ...listWrittenSets(collections)]);
    collections.push(
      await buildSetCollection(scope, {
        ...work,
        lines: setLines,
        knownSets: [...knownSets.values()],
        isComposite,
        position,
        createSampleId: () => presetIds.pop() ?? scope.crypto.createUuid(),
      }),
    );
  }
  return collections;
}

function listWrittenSets(collections: SetCollection[]): SampleSet[] {
  return collections.flatMap(({ sampleSet, childSets }) => [sampleSet, ...childSets]);
}

/** Saves the bottles of `request.lines` with their sets and custody events, as one outbox item. */
export function collectSamples(
  workspace: Workspace,
  request: CollectionRequest,
): Promise<Sample[]> {
  const { eventId, locationId, position, unstableReason } = request;
  return runCommand(workspace, async (scope) => {
    const work = await loadCheckedWork(scope, request);
    const collections = await buildCollections(scope, work, request);
    const custodyEvents: CustodyEvent[] = [];
    const sets: ActionData<'collectSamples'>['sets'] = [];
    for (const { sampleSet, childSets, samples } of collections) {
      const bottles = [];
      for (const sample of samples) {
        const event = await createCollectedEvent(scope, sample, sampleSet, work.location, position);
        const { plannedSampleId, holdTimeHours, requiresCooling } = sample;
        bottles.push({ plannedSampleId, holdTimeHours, requiresCooling, event });
        custodyEvents.push(event);
      }
      const { id, date, parentSetId, isComposite } = sampleSet;
      const childSetIds = childSets.length > 0 ? childSets.map((set) => set.id) : undefined;
      sets.push({ id, date, parentSetId, isComposite, childSetIds, bottles });
    }
    const samples = collections.flatMap((collection) => collection.samples);
    const locationVisits =
      unstableReason && locationId
        ? [await buildVisit(scope, { eventId, locationId, unstableReason })]
        : [];
    await scope.saveAction({
      action: 'collectSamples',
      data: { eventId, sets, unstableReason: unstableReason || undefined },
      table: 'samples',
      summary: collections.map(({ sampleSet }) => sampleSet.name).join(', '),
      rows: { sampleSets: listWrittenSets(collections), samples, custodyEvents, locationVisits },
    });
    return samples;
  });
}
