import { getRecord } from '../../database/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function cancelEvent(workspace: Workspace, id: string): Promise<void> {
  return runCommand(workspace, async ({ transaction, now, saveAction }) => {
    const event = await getRecord(transaction, 'samplingEvents', id);
    if (event.status === 'cancelled') return;
    await saveAction({
      action: 'cancelEvent',
      data: { id },
      table: 'samplingEvents',
      summary: event.name,
      rows: { samplingEvents: [{ ...event, status: 'cancelled', updatedAt: now }] },
    });
  });
}
