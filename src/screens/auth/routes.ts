import type { Flow } from '../../components/navigation/types';

export type AuthParams = Record<never, never>;

export const authFlow: Flow<AuthParams> = { screens: {} };
