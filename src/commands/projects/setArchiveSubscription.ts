import { unwrapReply } from '../../services/api/apiClient';
import type { Workspace } from '../Workspace';

const PATH = '/projects/{project_id}/archive-subscription';

/** Adds an archived project's records to this user's phones, or removes them. */
export async function setArchiveSubscription(
  { api, sync }: Workspace,
  projectId: string,
  isSubscribed: boolean,
): Promise<void> {
  const options = { params: { path: { project_id: projectId } } };
  await unwrapReply(isSubscribed ? api.PUT(PATH, options) : api.DELETE(PATH, options));
  await sync.syncNow();
}
