import { getRecord } from '../../database/records';
import { isEventOpen } from '../../domain/fieldwork/agenda';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** Writes nothing when the event is already finished or cancelled. */
export function finishEvent(workspace: Workspace, id: string): Promise<void> {
  return runCommand(workspace, async ({ transaction, now, saveAction }) => {
    const event = await getRecord(transaction, 'samplingEvents', id);
    if (!isEventOpen(event)) return;
    await saveAction({
      action: 'finishEvent',
      data: { id },
      table: 'samplingEvents',
      summary: event.name,
      rows: { samplingEvents: [{ ...event, status: 'completed', updatedAt: now }] },
    });
  });
}
