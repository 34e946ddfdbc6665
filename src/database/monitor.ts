import type { EventProgress } from '../domain/fieldwork/progress';
import type { Project, SamplingEvent, Schemas } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { loadEventProgress } from './progress';
import { findRecord } from './records';
import { countOpenReviewItems } from './reviews';
import { defineSetting, type Setting } from './settings';

export type MonitorSnapshot = Schemas['Monitor'] & { fetchedAt: string };

/** The part of the monitor that comes from the phone's own records. */
export interface SiteOverview {
  project: Project;
  event: SamplingEvent | null;
  progress: EventProgress | null;
  reviewCount: number;
}

export function getSnapshotSetting(projectId: string): Setting<MonitorSnapshot> {
  return defineSetting(`monitorSnapshot.${projectId}`);
}

export function findSnapshot(
  executor: SqlExecutor,
  projectId: string,
): Promise<MonitorSnapshot | null> {
  return getSnapshotSetting(projectId).readValue(executor);
}

export async function findSiteOverview(
  executor: SqlExecutor,
  projectId: string,
  eventId: string | null,
): Promise<SiteOverview | null> {
  const project = await findRecord(executor, 'projects', projectId);
  if (project === null) return null;
  const event = await findRecord(executor, 'samplingEvents', eventId);
  const progress = event && ((await loadEventProgress(executor, [event]))[event.id] ?? null);
  return { project, event, progress, reviewCount: await countOpenReviewItems(executor, projectId) };
}
