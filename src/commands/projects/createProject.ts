import type { ActionData, Project } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

type ProjectValues = Omit<ActionData<'createProject'>, 'id'>;

export function createProject(workspace: Workspace, values: ProjectValues): Promise<Project> {
  return runCommand(workspace, async ({ account, crypto, saveAction }) => {
    const data = { ...values, id: crypto.createUuid() };
    // The server assigns shortCode.
    const project = {
      ...data,
      shortCode: '',
      purgeCriteria: null,
      siteOutline: [],
      createdBy: account.id,
      archived: false,
    };
    await saveAction({
      action: 'createProject',
      data,
      table: 'projects',
      summary: project.name,
      rows: { projects: [project] },
    });
    return project;
  });
}
