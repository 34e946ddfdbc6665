import { pickChangedFields } from '../changedFields';
import { indexById } from '../collections';
import type { PlannedSample, Schemas } from '../records';
import type { LineValues, PlanLine } from './eventPlan';

type AddedLine = Schemas['AddedPlanLineRequest'];
type EditedLine = Schemas['EditedPlanLineRequest'];

/** Returns an entry for each line with locations that have no stored row yet. */
export function listAddedLines(lines: PlanLine[], createId: () => string): AddedLine[] {
  return lines.flatMap(({ values, sortIndex, locationIds, storedSamples }) => {
    const storedIds = new Set(storedSamples.map((sample) => sample.locationId));
    const targets = locationIds
      .filter((locationId) => !storedIds.has(locationId))
      .map((locationId) => ({ id: createId(), locationId }));
    return targets.length > 0 ? [{ ...values, sortIndex, targets }] : [];
  });
}

/** Returns the changed fields of the rows that `lines` keep, and deletes the other rows. */
export function listEditedLines(originalSamples: PlannedSample[], lines: PlanLine[]): EditedLine[] {
  const deletedIds = new Set(originalSamples.map((sample) => sample.id));
  const editedLines: EditedLine[] = [];
  for (const line of lines) {
    const locationIds = new Set(line.locationIds);
    const keptSamples = line.storedSamples.filter((sample) => locationIds.has(sample.locationId));
    if (!keptSamples[0]) continue;
    const ids = keptSamples.map((sample) => sample.id);
    for (const id of ids) deletedIds.delete(id);
    const changes = pickChangedFields<LineValues>(keptSamples[0], line.values);
    if (Object.keys(changes).length > 0) editedLines.push({ ...changes, ids });
  }
  if (deletedIds.size > 0) editedLines.push({ isDeleted: true, ids: [...deletedIds] });
  return editedLines;
}

export function buildAddedRows(eventId: string, addedLines: AddedLine[]): PlannedSample[] {
  return addedLines.flatMap(({ targets, ...values }) =>
    targets.map((target) => ({ ...values, ...target, eventId, isDeleted: false })),
  );
}

export function buildEditedRows(
  currentSamples: PlannedSample[],
  editedLines: EditedLine[],
): PlannedSample[] {
  const samplesById = indexById(currentSamples);
  return editedLines.flatMap(({ ids, ...changes }) =>
    ids.flatMap((id) => {
      const sample = samplesById.get(id);
      return sample ? [{ ...sample, ...changes }] : [];
    }),
  );
}
