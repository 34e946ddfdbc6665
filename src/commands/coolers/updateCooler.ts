import type { Cooler } from '../../domain/records';
import { cleanText } from '../../domain/text';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { getOpenCooler } from './heldCooler';

export function updateCooler(
  workspace: Workspace,
  { id, name, labId }: Pick<Cooler, 'id' | 'name' | 'labId'>,
): Promise<void> {
  return runCommand(workspace, async (scope) => {
    const { cooler, latestEvent } = await getOpenCooler(scope, id);
    const changes = { id, name: cleanText(name), labId };
    await scope.saveAction({
      action: 'updateCooler',
      data: { ...changes, lastEventId: latestEvent?.id ?? null },
      table: 'coolers',
      summary: changes.name,
      rows: { coolers: [{ ...cooler, ...changes }] },
    });
  });
}
