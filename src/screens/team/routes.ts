import type { Flow } from '../../components/navigation/types';

export type TeamParams = Record<never, never>;

export const teamFlow: Flow<TeamParams> = { screens: {} };
