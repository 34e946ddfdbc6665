import type { Lab } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function createLab(workspace: Workspace, values: Omit<Lab, 'id'>): Promise<Lab> {
  return runCommand(workspace, async ({ crypto, saveAction }) => {
    const lab = { ...values, id: crypto.createUuid() };
    await saveAction({
      action: 'createLab',
      data: lab,
      table: 'labs',
      summary: lab.name,
      rows: { labs: [lab] },
    });
    return lab;
  });
}
