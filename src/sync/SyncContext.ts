import type { ApiClient } from '../services/api/apiClient';
import type { DeviceServices } from '../services/DeviceServices';
import type { SqlDatabase } from '../services/sqlite/SqlDatabase';

export interface SyncContext {
  services: DeviceServices;
  userId: string;
  database: SqlDatabase;
  databaseId: string;
  api: ApiClient;
  getToken(): string;
  /** Call it after a transaction has changed what screens show. */
  publishDataChange(): Promise<void>;
}
