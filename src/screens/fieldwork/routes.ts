import type { Flow } from '../../components/navigation/types';

export type FieldworkParams = Record<never, never>;

export const fieldworkFlow: Flow<FieldworkParams> = { screens: {} };
