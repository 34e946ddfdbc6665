import type { Session } from '../../domain/records';
import { type ApiClient, createApiClient } from '../../services/api/apiClient';
import type { DeviceServices } from '../../services/DeviceServices';

const TIMEOUT_MS = 20_000;

/** The client for account requests, which can precede or outlive a workspace. */
export function createAccountApi({ server }: DeviceServices, session?: Session): ApiClient {
  return createApiClient(server, () => session?.token ?? null, TIMEOUT_MS);
}
