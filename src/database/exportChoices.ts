import type { Project, SamplingEvent } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { listProjectEvents } from './events';
import { findRecord } from './records';

export interface ExportChoices {
  project: Project;
  events: SamplingEvent[];
}

export async function findExportChoices(
  executor: SqlExecutor,
  projectId: string,
): Promise<ExportChoices | null> {
  const project = await findRecord(executor, 'projects', projectId);
  return project && { project, events: await listProjectEvents(executor, projectId) };
}
