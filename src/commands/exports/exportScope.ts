import type { Project, SamplingEvent } from '../../domain/records';

export interface ExportScope {
  project: Project;
  /** Null selects every event of the project. */
  event: SamplingEvent | null;
}

export function buildFileName({ project, event }: ExportScope, suffix: string): string {
  return `${project.shortCode}-${(event ?? project).name}-${suffix}`;
}
