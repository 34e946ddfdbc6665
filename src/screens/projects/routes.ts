import type { Flow } from '../../components/navigation/types';

export type ProjectsParams = Record<never, never>;

export const projectsFlow: Flow<ProjectsParams> = { screens: {} };
