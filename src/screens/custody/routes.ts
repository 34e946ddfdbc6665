import type { Flow } from '../../components/navigation/types';

export type CustodyParams = Record<never, never>;

export const custodyFlow: Flow<CustodyParams> = { screens: {} };
