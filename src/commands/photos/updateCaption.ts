import { getRecord } from '../../database/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { summarizePhoto } from './summarizePhoto';

export function updateCaption(workspace: Workspace, id: string, caption: string): Promise<void> {
  return runCommand(workspace, async ({ transaction, saveAction }) => {
    const photo = await getRecord(transaction, 'photos', id);
    if (photo.caption === caption) return;
    await saveAction({
      action: 'updateCaption',
      data: { id, caption },
      table: 'photos',
      summary: await summarizePhoto(transaction, photo),
      rows: { photos: [{ ...photo, caption }] },
    });
  });
}
