import { AppError } from '../../src/domain/AppError';
import { CUSTODY_ACTIONS } from './actions/custody';
import { FIELDWORK_ACTIONS } from './actions/fieldwork';
import { PLANNING_ACTIONS } from './actions/planning';
import { type Action, type Device, logEvent, type World } from './world';

const ACTIONS = [...PLANNING_ACTIONS, ...FIELDWORK_ACTIONS, ...CUSTODY_ACTIONS];

/** Call it after a command and before the next sync, which empties `serverVersions`. */
export async function recordSavedKeys(world: World, { phone }: Device) {
  const rows = await phone.database.queryRows<{ key: string }>(
    "SELECT tableName || '/' || id AS key FROM serverVersions",
  );
  for (const { key } of rows) world.savedKeys.add(key);
}

/** Returns whether `perform` saved an outbox item. */
export async function attemptAction(world: World, device: Device, perform: Action['perform']) {
  const { phone } = device;
  const listActionNames = () =>
    phone.database.queryRows<{ name: string }>(
      "SELECT payload ->> 'action' AS name FROM outbox ORDER BY sequence",
    );
  const previousCount = (await listActionNames()).length;
  try {
    await perform(phone, world);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
  const newItems = (await listActionNames()).slice(previousCount);
  if (newItems.length === 0) return false;
  for (const { name } of newItems) logEvent(world, device, name);
  await recordSavedKeys(world, device);
  return true;
}

/** Performs one of the actions that are possible on `devices`, if there is any. */
export async function performRandomAction(world: World, devices = world.devices) {
  const candidates = devices.flatMap((device) =>
    ACTIONS.filter(({ roles }) => roles.includes(device.session.account.role)).map((action) => ({
      ...action,
      device,
    })),
  );
  for (const { device, perform } of world.random.shuffleItems(candidates, ({ weight }) => weight)) {
    if (await attemptAction(world, device, perform)) return;
  }
}
