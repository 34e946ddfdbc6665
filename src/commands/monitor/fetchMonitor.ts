import { getSnapshotSetting, type MonitorSnapshot } from '../../database/monitor';
import { unwrapReply } from '../../services/api/apiClient';
import type { Workspace } from '../Workspace';

export interface MonitorFilter {
  /** Without it, the server selects the current events. */
  eventId?: string;
  search: string;
  limit: number;
}

/** Keeps an unfiltered reply for offline use. */
export async function fetchMonitor(
  { api, database, services }: Workspace,
  projectId: string,
  filter: MonitorFilter,
): Promise<MonitorSnapshot> {
  const params = { path: { project_id: projectId }, query: filter };
  const monitor = await unwrapReply(api.GET('/monitor/{project_id}', { params }));
  const snapshot = { ...monitor, fetchedAt: services.clock.getTime().toISOString() };
  if (!filter.search && !filter.eventId)
    await getSnapshotSetting(projectId).writeValue(database, snapshot);
  return snapshot;
}
