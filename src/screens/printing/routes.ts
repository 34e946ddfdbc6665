import type { Flow } from '../../components/navigation/types';

export type PrintingParams = Record<never, never>;

export const printingFlow: Flow<PrintingParams> = { screens: {} };
