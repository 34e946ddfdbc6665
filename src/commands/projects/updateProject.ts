import { getRecord } from '../../database/records';
import type { ActionData } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** `changes` holds the id and only the fields that the user changed. */
export function updateProject(
  workspace: Workspace,
  changes: ActionData<'updateProject'>,
): Promise<void> {
  return runCommand(workspace, async ({ transaction, saveAction }) => {
    const project = { ...(await getRecord(transaction, 'projects', changes.id)), ...changes };
    await saveAction({
      action: 'updateProject',
      data: changes,
      table: 'projects',
      summary: project.name,
      rows: { projects: [project] },
    });
  });
}
