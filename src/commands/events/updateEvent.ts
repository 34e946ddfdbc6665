import { findStoredEvent } from '../../database/events';
import { AppError } from '../../domain/AppError';
import { pickChangedFields } from '../../domain/changedFields';
import type { EventDraft, EventValues, StoredEvent } from '../../domain/planning/eventPlan';
import { checkEventDraft, checkLocationCount } from '../../domain/planning/eventRules';
import {
  buildAddedRows,
  buildEditedRows,
  listAddedLines,
  listEditedLines,
} from '../../domain/planning/planChanges';
import { excludeItems } from '../../domain/planning/selection';
import type { SamplingEvent } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/**
 * Saves the difference between `draft` and `original`, the version that the editor opened, so
 * that changes pulled in the meantime are kept.
 */
export function updateEvent(
  workspace: Workspace,
  original: StoredEvent,
  draft: EventDraft,
): Promise<void> {
  return runCommand(workspace, async ({ transaction, crypto, now, saveAction }) => {
    checkEventDraft(draft);
    const { id } = original.event;
    const current = await findStoredEvent(transaction, id);
    if (current === null) throw new AppError('not_found', `Event ${id} is deleted.`);
    const changes = pickChangedFields<EventValues>(original.event, draft.values);
    const shouldPublish = draft.shouldPublish && current.event.status === 'draft';
    const plan = {
      addedLocationIds: excludeItems(draft.locationIds, original.event.locationIds),
      removedLocationIds: excludeItems(original.event.locationIds, draft.locationIds),
      addedLines: listAddedLines(draft.lines, () => crypto.createUuid()),
      editedLines: listEditedLines(original.plannedSamples, draft.lines),
    };
    const hasChanges = [Object.keys(changes), ...Object.values(plan)].some(
      (list) => list.length > 0,
    );
    if (!hasChanges && !shouldPublish) return;
    const locationIds = new Set([...current.event.locationIds, ...plan.addedLocationIds]);
    const event: SamplingEvent = {
      ...current.event,
      ...changes,
      locationIds: excludeItems([...locationIds], plan.removedLocationIds),
      status: shouldPublish ? 'published' : current.event.status,
      updatedAt: now,
    };
    // Locations that were pulled while the editor was open count too.
    checkLocationCount(event.locationIds);
    await saveAction({
      action: 'updateEvent',
      data: { id, ...changes, ...plan, shouldPublish },
      table: 'samplingEvents',
      summary: event.name,
      rows: {
        samplingEvents: [event],
        plannedSamples: [
          ...buildAddedRows(id, plan.addedLines),
          ...buildEditedRows(current.plannedSamples, plan.editedLines),
        ],
      },
    });
  });
}
