import { listProjectEvents } from '../../database/events';
import { getRecord, IN_JSON_ARRAY, listRecords } from '../../database/records';
import { isEventEditable } from '../../domain/planning/eventRules';
import { excludeItems } from '../../domain/planning/selection';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** Also removes the location from unfinished events. Finished events keep their plan. */
export function deleteLocation(workspace: Workspace, id: string): Promise<void> {
  return runCommand(workspace, async ({ transaction, saveAction }) => {
    const location = await getRecord(transaction, 'locations', id);
    if (location.isDeleted) return;
    const events = (await listProjectEvents(transaction, location.projectId)).filter(
      (event) => isEventEditable(event) && event.locationIds.includes(id),
    );
    const plannedSamples = await listRecords(
      transaction,
      'plannedSamples',
      `WHERE eventId ${IN_JSON_ARRAY} AND locationId = ?`,
      [JSON.stringify(events.map((event) => event.id)), id],
    );
    await saveAction({
      action: 'deleteLocation',
      data: { id },
      table: 'locations',
      summary: location.name,
      rows: {
        locations: [{ ...location, isDeleted: true }],
        samplingEvents: events.map((event) => ({
          ...event,
          locationIds: excludeItems(event.locationIds, [id]),
        })),
        plannedSamples: plannedSamples.map((sample) => ({ ...sample, isDeleted: true })),
      },
    });
  });
}
