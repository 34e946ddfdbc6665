import { reserveBottleNumbers } from '../../database/codeBlocks';
import {
  type CollectionLine,
  pickBottleValues,
  type WorkContext,
} from '../../domain/fieldwork/collection';
import { formatSampleCode } from '../../domain/fieldwork/sampleCodes';
import {
  buildSetName,
  getMaterialKey,
  isBlindDuplicate,
  isParentOf,
  pickMaterial,
} from '../../domain/fieldwork/sampleSets';
import { pickRecordPosition, type PositionStamp } from '../../domain/position';
import type { Sample, SampleSet } from '../../domain/records';
import { getCalendarDate } from '../../domain/times';
import type { CommandScope } from '../runCommand';

interface SetRequest extends WorkContext {
  /** All of one material. */
  lines: [CollectionLine, ...CollectionLine[]];
  /** The location's sets, oldest first. */
  knownSets: readonly SampleSet[];
  isComposite: boolean;
  position: PositionStamp;
  createSampleId(): string;
}

export interface SetCollection {
  sampleSet: SampleSet;
  /** The QC sets that get `sampleSet` as their parent. */
  childSets: SampleSet[];
  samples: Sample[];
}

/** A QC sample added in the field never joins a set: two trip blanks are two lab samples. */
function findJoinableSet(
  { lines: [line], knownSets, isComposite }: SetRequest,
  date: string,
): SampleSet | undefined {
  if (line.qcType !== 'none' && line.plannedSampleId === null) return undefined;
  return knownSets.find(
    (set) =>
      set.date === date &&
      set.isComposite === isComposite &&
      getMaterialKey(set) === getMaterialKey(line),
  );
}

/** Reserves the bottles' numbers and builds their rows. It saves no record. */
export async function buildSetCollection(
  { transaction, account, crypto, now }: CommandScope,
  request: SetRequest,
): Promise<SetCollection> {
  const { project, event, location, lines, knownSets } = request;
  const material = pickMaterial(lines[0]);
  const date = getCalendarDate(now, project.timeZone);
  const bottleLines = lines.flatMap((line) => Array<CollectionLine>(line.count).fill(line));
  // A number adjacent to its source's would identify that source.
  const isFromEnd = isBlindDuplicate(material);
  const numbers = await reserveBottleNumbers(
    transaction,
    project.id,
    bottleLines.length,
    isFromEnd,
  );
  const sampleSet = findJoinableSet(request, date) ?? {
    ...material,
    id: crypto.createUuid(),
    eventId: event.id,
    locationId: location?.id ?? null,
    name: buildSetName({ ...material, date }, location, project.lengthUnit, numbers[0]!),
    date,
    parentSetId: knownSets.filter((set) => isParentOf(set, material)).at(-1)?.id ?? null,
    isComposite: request.isComposite,
  };
  return {
    sampleSet,
    childSets: knownSets
      .filter((set) => set.parentSetId === null && isParentOf(sampleSet, set))
      .map((set) => ({ ...set, parentSetId: sampleSet.id })),
    samples: bottleLines.map((line, index) => ({
      ...pickBottleValues(line),
      ...pickRecordPosition(request.position),
      id: request.createSampleId(),
      eventId: event.id,
      sampleSetId: sampleSet.id,
      plannedSampleId: line.plannedSampleId,
      code: formatSampleCode(project, location, material.qcType, numbers[index]!),
      sequence: numbers[index]!.sequence,
      collectedBy: account.id,
      collectedAt: now,
      recordedAt: now,
      voidReason: '',
    })),
  };
}
