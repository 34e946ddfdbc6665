import type { Flow } from '../../components/navigation/types';

export type MonitorParams = Record<never, never>;

export const monitorFlow: Flow<MonitorParams> = { screens: {} };
