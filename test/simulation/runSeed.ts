import { syncPhones } from '../support/phone';
import type { ServerAddresses } from '../support/testServer';
import { createInitialPlan, setProjectArchived } from './actions/planning';
import { checkInvariants } from './checks';
import { killDuring, setWrongClock, startOfflinePeriod, syncDevice } from './faults';
import { attemptAction, performRandomAction } from './userActions';
import { type Device, pickRequiredItem, type World } from './world';

type Step = (world: World, device: Device) => unknown;

const STEP_COUNT = 50;

async function syncIfOnline(world: World, device: Device) {
  if (world.stepIndex >= device.reconnectStepIndex) await syncDevice(world, device);
}

const WEIGHTED_STEPS: [number, Step][] = [
  [60, (world) => performRandomAction(world)],
  [26, syncIfOnline],
  [3, (world, device) => killDuring(world, device, () => syncIfOnline(world, device))],
  [3, (world, device) => killDuring(world, device, () => performRandomAction(world, [device]))],
  [3, (world) => world.delayedRequests.shift()?.()],
  [3, startOfflinePeriod],
  [2, setWrongClock],
];

async function syncPendingDevices(world: World, hasFaults: boolean) {
  for (const device of world.random.shuffleItems(world.devices)) {
    if (device.phone.sync.getStatus().pendingCount > 0) await syncDevice(world, device, hasFaults);
  }
}

export async function runSeed(world: World, server: ServerAddresses) {
  const manager = world.devices[0]!;
  await attemptAction(world, manager, createInitialPlan);
  for (const device of world.devices.slice(0, 3)) await syncDevice(world, device, false);
  while (++world.stepIndex <= STEP_COUNT) {
    const [, runStep] = world.random.shuffleItems(WEIGHTED_STEPS, ([weight]) => weight)[0]!;
    await runStep(world, pickRequiredItem(world, world.devices));
  }
  await syncPendingDevices(world, true);
  // The checks read the server through the manager's pull, which omits an archived project.
  await attemptAction(world, manager, (phone) => setProjectArchived(phone, world, false));
  await syncPendingDevices(world, false);
  for (const sendRequest of world.delayedRequests) await sendRequest();
  await syncPhones(...world.devices.map(({ phone }) => phone));
  await checkInvariants(world, server);
}
