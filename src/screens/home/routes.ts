import type { Flow } from '../../components/navigation/types';

export type HomeParams = Record<never, never>;

export const homeFlow: Flow<HomeParams> = { screens: {} };
