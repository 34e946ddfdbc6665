import type { Flow } from '../../components/navigation/types';

export type LabParams = Record<never, never>;

export const labFlow: Flow<LabParams> = { screens: {} };
