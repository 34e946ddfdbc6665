import type { Schemas } from '../../domain/records';
import { unwrapReply } from '../../services/api/apiClient';
import { prepareFileTransfer } from '../prepareFileTransfer';
import type { Workspace } from '../Workspace';
import { buildUploadRequest, type LocationFile } from './locationFile';

/** Saves the file's locations on the server, and pulls them. */
export async function importLocations(
  workspace: Workspace,
  projectId: string,
  file: LocationFile,
): Promise<Schemas['ImportResult']> {
  const api = await prepareFileTransfer(workspace);
  const result = await unwrapReply(
    api.POST('/projects/{project_id}/location-import', buildUploadRequest(projectId, file)),
  );
  await workspace.sync.syncNow();
  return result;
}
