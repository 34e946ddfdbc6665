import type { Schemas } from '../../domain/records';
import { unwrapReply } from '../../services/api/apiClient';
import { prepareFileTransfer } from '../prepareFileTransfer';
import type { Workspace } from '../Workspace';
import { buildUploadRequest, type LocationFile } from './locationFile';

export type ImportPreview = Schemas['ImportPreview'];

export async function previewLocations(
  workspace: Workspace,
  projectId: string,
  file: LocationFile,
): Promise<ImportPreview> {
  const api = await prepareFileTransfer(workspace);
  const request = buildUploadRequest(projectId, file);
  return unwrapReply(api.POST('/projects/{project_id}/location-import/preview', request));
}
