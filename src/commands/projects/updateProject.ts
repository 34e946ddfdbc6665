import { listProjectEvents } from '../../database/events';
import { getRecord } from '../../database/records';
import { AppError } from '../../domain/AppError';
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
    const events = changes.lengthUnit ? await listProjectEvents(transaction, project.id) : [];
    if (events.some((event) => event.status !== 'draft')) {
      throw new AppError('length_unit_locked', `Project ${project.id} has a published event.`);
    }
    await saveAction({
      action: 'updateProject',
      data: changes,
      table: 'projects',
      summary: project.name,
      rows: { projects: [project] },
    });
  });
}
