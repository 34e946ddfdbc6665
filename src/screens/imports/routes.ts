import type { Flow } from '../../components/navigation/types';

export type ImportsParams = Record<never, never>;

export const importsFlow: Flow<ImportsParams> = { screens: {} };
