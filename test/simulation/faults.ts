import assert from 'node:assert/strict';

import { AppKilledError, recoverDatabases, scheduleKill } from '../support/killApp';
import { openPhone } from '../support/phone';
import { performRandomAction, recordSavedKeys } from './userActions';
import { type Device, logEvent, pickRequiredItem, type World } from './world';

type SendRequest = () => Promise<Response>;
type NetworkFault = (sendRequest: SendRequest, world: World, device: Device) => Promise<Response>;

const DAY_MS = 86_400_000;
const PUSH_FAULT_PROBABILITY = 0.7;
const OTHER_FAULT_PROBABILITY = 0.3;

const NETWORK_FAULTS: Record<string, NetworkFault> = {
  'dropped request': () => Promise.reject(new TypeError('Network request failed')),
  'login page': async () => new Response('<html>', { headers: { 'Content-Type': 'text/html' } }),
  '503 before the server': async () => new Response('', { status: 503 }),
  async '502 after the server'(sendRequest) {
    await sendRequest();
    return new Response('', { status: 502 });
  },
  async 'lost reply'(sendRequest) {
    await sendRequest();
    throw new TypeError('Network request failed');
  },
  'simultaneous duplicate': async (sendRequest) =>
    (await Promise.all([sendRequest(), sendRequest()]))[1],
  'late duplicate'(sendRequest, world) {
    world.delayedRequests.push(sendRequest);
    return sendRequest();
  },
  async 'write during a request'(sendRequest, world, device) {
    const response = await sendRequest();
    await performRandomAction(world, [device]);
    return response;
  },
};

/** A 5xx of the real server fails the seed. */
export async function syncDevice(world: World, device: Device, hasFaults = true) {
  const { services, sync } = device.phone;
  const statuses: number[] = [];
  services.network.setInterceptor((request) => {
    async function sendRequest() {
      // A late duplicate must outlive the timeout of the original request.
      const response = await fetch(request.clone());
      statuses.push(response.status);
      return response;
    }
    const probability =
      request.method === 'POST' ? PUSH_FAULT_PROBABILITY : OTHER_FAULT_PROBABILITY;
    if (!hasFaults || !world.random.drawBoolean(probability)) return sendRequest();
    const [name, injectFault] = pickRequiredItem(world, Object.entries(NETWORK_FAULTS));
    logEvent(world, device, `fault: ${name}`);
    return injectFault(sendRequest, world, device);
  });
  logEvent(world, device, 'sync');
  await sync.syncNow();
  await sync.uploadPhotos();
  services.network.setInterceptor(null);
  assert(
    statuses.every((status) => status < 500),
    `The server answered ${statuses}.`,
  );
}

/** Kills the app at a random SQL statement of `operation`, or after it, and starts it again. */
export async function killDuring(world: World, device: Device, operation: () => Promise<void>) {
  const { services } = device.phone;
  let remainingCount = world.random.getInteger(1, 30);
  scheduleKill(services, () => --remainingCount === 0);
  await operation().catch((error: unknown) => {
    if (!(error instanceof AppKilledError)) throw error;
  });
  await device.phone.close();
  recoverDatabases(services);
  device.phone = await openPhone(services, device.session);
  await recordSavedKeys(world, device);
  logEvent(world, device, 'fault: app killed');
}

export function startOfflinePeriod(world: World, device: Device) {
  device.reconnectStepIndex = world.stepIndex + world.random.getInteger(10, 50);
  logEvent(world, device, 'fault: offline period');
}

export function setWrongClock(world: World, device: Device) {
  device.clockOffsetMs = DAY_MS * pickRequiredItem(world, [-400, -1, -1 / 24, 1 / 24, 1, 400]);
  logEvent(world, device, 'fault: wrong clock');
}
