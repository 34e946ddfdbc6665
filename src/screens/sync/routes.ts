import type { Flow } from '../../components/navigation/types';
import { OutboxScreen } from './OutboxScreen';

export type SyncParams = { Outbox: undefined };

export const syncFlow: Flow<SyncParams> = { screens: { Outbox: OutboxScreen } };
