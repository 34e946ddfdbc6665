import type { Flow } from '../../components/navigation/types';

export type ReadingsParams = Record<never, never>;

export const readingsFlow: Flow<ReadingsParams> = { screens: {} };
