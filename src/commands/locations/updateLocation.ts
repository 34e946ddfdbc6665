import { getRecord } from '../../database/records';
import type { ActionData } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { checkLocation } from './checkLocation';

/** `changes` holds the id and only the fields that the user changed. */
export function updateLocation(
  workspace: Workspace,
  changes: ActionData<'updateLocation'>,
): Promise<void> {
  return runCommand(workspace, async ({ transaction, saveAction }) => {
    const location = { ...(await getRecord(transaction, 'locations', changes.id)), ...changes };
    await checkLocation(transaction, location.projectId, changes);
    await saveAction({
      action: 'updateLocation',
      data: changes,
      table: 'locations',
      summary: location.name,
      rows: { locations: [location] },
    });
  });
}
