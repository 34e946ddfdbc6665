import type { ApiClient } from '../services/api/apiClient';
import { createTransferClient } from '../sync/photoTransfers';
import type { Workspace } from './Workspace';

/** Syncs, so that the server has this phone's edits, and returns a client with a long timeout. */
export async function prepareFileTransfer({
  services,
  sync,
  getSession,
}: Workspace): Promise<ApiClient> {
  await sync.syncNow();
  return createTransferClient(services.server, () => getSession().token);
}
