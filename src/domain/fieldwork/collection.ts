import { MAX_BOTTLES_PER_COLLECTION } from '../../constants/limits';
import { AppError } from '../AppError';
import type { Account, Location, PlannedSample, Project, Sample, SamplingEvent } from '../records';
import { MANAGER_ROLES } from '../roles';
import { type Material, pickMaterial } from './sampleSets';

type BottleValues = Pick<
  Sample,
  'bottleType' | 'preservative' | 'analyses' | 'holdTimeHours' | 'requiresCooling'
>;

/** `count` identical bottles to collect. */
export interface CollectionLine extends BottleValues, Material {
  plannedSampleId: string | null;
  count: number;
}

/** Where field work happens. `location` is null for blanks. */
export interface WorkContext {
  project: Project;
  event: SamplingEvent;
  location: Location | null;
}

export type WorkBlocker = 'draft' | 'cancelled' | 'archived' | 'unassigned' | 'locationDeleted';

export function pickBottleValues(values: BottleValues): BottleValues {
  const { bottleType, preservative, analyses, holdTimeHours, requiresCooling } = values;
  return { bottleType, preservative, analyses, holdTimeHours, requiresCooling };
}

export function listLineSamples(line: PlannedSample, samples: readonly Sample[]): Sample[] {
  return samples.filter((sample) => sample.plannedSampleId === line.id && !sample.voidReason);
}

/** Returns what is left of `plannedSamples`. A voided bottle is due again. */
export function listRemainingLines(
  plannedSamples: readonly PlannedSample[],
  samples: readonly Sample[],
): CollectionLine[] {
  return plannedSamples
    .map((line) => ({
      ...pickMaterial(line),
      ...pickBottleValues(line),
      plannedSampleId: line.id,
      count: line.count - listLineSamples(line, samples).length,
    }))
    .filter((line) => line.count > 0);
}

export function countBottles(lines: readonly { count: number }[]): number {
  return lines.reduce((sum, line) => sum + line.count, 0);
}

/** Returns why `account` cannot add field work. A finished event still accepts it. */
export function findWorkBlocker(
  { project, event, location }: WorkContext,
  account: Pick<Account, 'id' | 'role'>,
): WorkBlocker | null {
  if (event.isDeleted || event.status === 'cancelled') return 'cancelled';
  if (event.status === 'draft') return 'draft';
  if (project.archived) return 'archived';
  if (!MANAGER_ROLES.includes(account.role) && !event.assigneeIds.includes(account.id)) {
    return 'unassigned';
  }
  return location?.isDeleted ? 'locationDeleted' : null;
}

/** The limit applies to collecting, voiding and correcting. */
export function checkBottleCount(bottleCount: number): void {
  const limit = MAX_BOTTLES_PER_COLLECTION;
  if (bottleCount > limit) {
    throw new AppError('collection_limit', `bottleCount ${bottleCount} exceeds ${limit}.`, {
      limit,
    });
  }
}

export function checkCollectionLines(
  lines: readonly CollectionLine[],
  remainingLines: readonly CollectionLine[],
): void {
  const bottleCount = countBottles(lines);
  checkBottleCount(bottleCount);
  const remainingCounts = new Map(remainingLines.map((line) => [line.plannedSampleId, line.count]));
  const exceedsPlan = lines.some(
    ({ plannedSampleId, count }) =>
      plannedSampleId !== null && count > (remainingCounts.get(plannedSampleId) ?? 0),
  );
  if (bottleCount === 0 || exceedsPlan) {
    throw new AppError('already_collected', 'lines is empty or exceeds the remaining plan.');
  }
}
