import { hasFieldRecords } from '../../database/events';
import { getRecord } from '../../database/records';
import { AppError } from '../../domain/AppError';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function deleteEvent(workspace: Workspace, id: string): Promise<void> {
  return runCommand(workspace, async ({ transaction, now, saveAction }) => {
    const event = await getRecord(transaction, 'samplingEvents', id);
    if (event.isDeleted) return;
    if (await hasFieldRecords(transaction, id)) {
      throw new AppError('event_has_records', `Event ${id} has field records.`);
    }
    await saveAction({
      action: 'deleteEvent',
      data: { id },
      table: 'samplingEvents',
      summary: event.name,
      rows: { samplingEvents: [{ ...event, isDeleted: true, updatedAt: now }] },
    });
  });
}
