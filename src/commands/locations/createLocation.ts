import type { ActionData, Location } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { checkLocation } from './checkLocation';

export function createLocation(
  workspace: Workspace,
  values: Omit<ActionData<'createLocation'>, 'id'>,
): Promise<Location> {
  return runCommand(workspace, async ({ transaction, crypto, saveAction }) => {
    const data = { ...values, id: crypto.createUuid() };
    await checkLocation(transaction, data.projectId, data);
    const location = { ...data, isDeleted: false };
    await saveAction({
      action: 'createLocation',
      data,
      table: 'locations',
      summary: location.name,
      rows: { locations: [location] },
    });
    return location;
  });
}
