import { openUserDatabase } from '../database/userDatabase';
import type { Session } from '../domain/records';
import { type ApiClient, createApiClient } from '../services/api/apiClient';
import type { DeviceServices } from '../services/DeviceServices';
import type { SqlDatabase } from '../services/sqlite/SqlDatabase';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';

/** One signed-in user's database, API client and sync engine. Every command takes it. */
export interface Workspace {
  services: DeviceServices;
  database: SqlDatabase;
  api: ApiClient;
  sync: SyncEngine;
  getSession(): Session;
  /** Replaces the token and the account of the same user. */
  setSession(session: Session): void;
  close(): Promise<void>;
}

export async function openWorkspace(
  services: DeviceServices,
  initialSession: Session,
): Promise<Workspace> {
  let session = initialSession;
  const getToken = (): string => session.token;
  const { database, databaseId } = await openUserDatabase(services, session);
  const api = createApiClient(services.server, getToken);
  const sync = await createSyncEngine({
    services,
    userId: session.account.id,
    database,
    databaseId,
    api,
    getToken,
  });
  return {
    services,
    database,
    api,
    sync,
    getSession: () => session,
    setSession(newSession) {
      session = newSession;
    },
    async close() {
      sync.stop();
      services.meterLink.disconnectMeter();
      await database.close();
    },
  };
}
