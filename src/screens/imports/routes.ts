import type { Flow } from '../../components/navigation/types';

export type ImportsParams = { ImportLocations: { projectId: string } };

export const importsFlow: Flow<object> = { screens: {} };
