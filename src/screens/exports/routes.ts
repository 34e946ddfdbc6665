import type { Flow } from '../../components/navigation/types';

export type ExportsParams = Record<never, never>;

export const exportsFlow: Flow<ExportsParams> = { screens: {} };
