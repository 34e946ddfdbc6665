import { deleteUpload } from '../../database/photoUploads';
import { getRecord } from '../../database/records';
import { getOriginalUri } from '../../sync/photoFiles';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { summarizePhoto } from './summarizePhoto';

export async function deletePhoto(workspace: Workspace, id: string): Promise<void> {
  await runCommand(workspace, async ({ transaction, saveAction }) => {
    const photo = await getRecord(transaction, 'photos', id);
    if (photo.isDeleted) return;
    await deleteUpload(transaction, id);
    await saveAction({
      action: 'deletePhoto',
      data: { id },
      table: 'photos',
      summary: await summarizePhoto(transaction, photo),
      rows: { photos: [{ ...photo, isDeleted: true }] },
    });
  });
  const { files } = workspace.services;
  await files.deleteFile(getOriginalUri(files, workspace.getSession().account.id, id));
}
