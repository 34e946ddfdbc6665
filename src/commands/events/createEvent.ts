import type { EventDraft, StoredEvent } from '../../domain/planning/eventPlan';
import { checkEventDraft } from '../../domain/planning/eventRules';
import { buildAddedRows, listAddedLines } from '../../domain/planning/planChanges';
import type { SamplingEvent } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function createEvent(
  workspace: Workspace,
  projectId: string,
  draft: EventDraft,
): Promise<StoredEvent> {
  return runCommand(workspace, async ({ crypto, now, saveAction }) => {
    checkEventDraft(draft);
    const { locationIds, shouldPublish } = draft;
    const values = { ...draft.values, id: crypto.createUuid(), projectId };
    const event: SamplingEvent = {
      ...values,
      locationIds,
      status: shouldPublish ? 'published' : 'draft',
      updatedAt: now,
      isDeleted: false,
    };
    const addedLines = listAddedLines(draft.lines, () => crypto.createUuid());
    const plannedSamples = buildAddedRows(event.id, addedLines);
    await saveAction({
      action: 'createEvent',
      data: { ...values, shouldPublish, addedLocationIds: locationIds, addedLines },
      table: 'samplingEvents',
      summary: event.name,
      rows: { samplingEvents: [event], plannedSamples },
    });
    return { event, plannedSamples };
  });
}
