import type { Session } from '../../domain/records';
import type { DeviceServices } from '../../services/DeviceServices';

const SESSION_KEY = 'session';
const INSTALLATION_ID_KEY = 'installationId';

/** A session is stored only once its user has an organization and a confirmed PIN. */
export async function readStoredSession({ secureStore }: DeviceServices): Promise<Session | null> {
  return JSON.parse((await secureStore.getItem(SESSION_KEY)) ?? 'null') as Session | null;
}

export function writeStoredSession(
  { secureStore }: DeviceServices,
  session: Session | null,
): Promise<void> {
  return session
    ? secureStore.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStore.deleteItem(SESSION_KEY);
}

export async function getInstallationId({ secureStore, crypto }: DeviceServices): Promise<string> {
  const installationId = (await secureStore.getItem(INSTALLATION_ID_KEY)) ?? crypto.createUuid();
  await secureStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
