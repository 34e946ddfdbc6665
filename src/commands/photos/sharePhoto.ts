import { shareBytes } from '../../services/files/sharing';
import type { Workspace } from '../Workspace';
import { loadPhotoFile } from './loadPhotoFile';

export async function sharePhoto(workspace: Workspace, id: string, name: string): Promise<void> {
  const bytes = await workspace.services.files.readFile(await loadPhotoFile(workspace, id, 'full'));
  await shareBytes(workspace.services, `${name}.jpg`, 'image/jpeg', bytes);
}
