import type { Flow } from '../../components/navigation/types';

export type ExportsParams = { Export: { projectId: string; eventId?: string } };

export const exportsFlow: Flow<object> = { screens: {} };
