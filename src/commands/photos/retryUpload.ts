import { requeueFailedUpload } from '../../database/photoUploads';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function retryUpload(workspace: Workspace, photoId: string): Promise<void> {
  return runCommand(workspace, ({ transaction }) => requeueFailedUpload(transaction, photoId));
}
