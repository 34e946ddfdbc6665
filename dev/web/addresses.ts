import type { Role } from '../../src/domain/roles';
import { DEMO_NAMES } from '../logins/demoLogins';
import { API_PORT, INBOX_PORT } from '../ports';

/**
 * Each device is a subdomain of it. That gives a device its own storage, which the browser does
 * not block as a third party's.
 */
const PANEL_HOSTNAME = 'vialtrail.localhost';

export type DeviceId = Role | 'spare';

export const DEVICE_IDS = [...Object.keys(DEMO_NAMES), 'spare'] as DeviceId[];

// The browser tests store the addresses of their own server.
export const API_URL = localStorage.getItem('apiUrl') ?? `http://127.0.0.1:${API_PORT}`;
export const INBOX_URL = localStorage.getItem('inboxUrl') ?? `http://127.0.0.1:${INBOX_PORT}`;
export const PANEL_ORIGIN = `http://${PANEL_HOSTNAME}:${location.port}`;

export function getDeviceOrigin(deviceId: DeviceId): string {
  return `http://${deviceId}.${PANEL_HOSTNAME}:${location.port}`;
}

export function findDeviceId(origin: string): DeviceId | undefined {
  return DEVICE_IDS.find((deviceId) => getDeviceOrigin(deviceId) === origin);
}
