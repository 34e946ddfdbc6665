import type { Flow } from '../../components/navigation/types';

export type CoolersParams = Record<never, never>;

export const coolersFlow: Flow<CoolersParams> = { screens: {} };
