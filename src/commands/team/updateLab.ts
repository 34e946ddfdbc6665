import { getRecord } from '../../database/records';
import type { ActionData } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** `changes` holds the id and only the fields that the user changed. */
export function updateLab(workspace: Workspace, changes: ActionData<'updateLab'>): Promise<void> {
  return runCommand(workspace, async ({ transaction, saveAction }) => {
    const lab = { ...(await getRecord(transaction, 'labs', changes.id)), ...changes };
    await saveAction({
      action: 'updateLab',
      data: changes,
      table: 'labs',
      summary: lab.name,
      rows: { labs: [lab] },
    });
  });
}
