import { signInTestUser, type TestLogin } from '../../dev/logins/signIn';
import { openWorkspace, type Workspace } from '../../src/commands/Workspace';
import { createPositionStamp } from '../../src/domain/position';
import type { Session } from '../../src/domain/records';
import { DEFAULT_FIX } from '../fakes/location';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { getSharedServer } from './testServer';

/** A signed-in device without screens. Pass it to commands; it syncs only when told to. */
export interface Phone extends Workspace {
  services: FakeServices;
  userId: string;
}

const openPhones: Phone[] = [];

export async function openPhone(services: FakeServices, session: Session): Promise<Phone> {
  const workspace = await openWorkspace(services, session);
  const phone = { ...workspace, services, userId: session.account.id };
  openPhones.push(phone);
  return phone;
}

export async function signInPhone(
  login: TestLogin,
  server = getSharedServer(),
  services = createFakeServices(server.apiUrl),
): Promise<Phone> {
  return openPhone(services, await signInTestUser(services, server.inboxUrl, login));
}

/** Syncs the phones in order, and throws if a sync fails or the server refuses an item. */
export async function syncPhones(...phones: Phone[]) {
  for (const { sync, database } of phones) {
    await sync.syncNow();
    const { errorCode } = sync.getStatus();
    const refusals = await database.queryRows(
      "SELECT summary, lastError FROM outbox WHERE state = 'failed'",
    );
    if (errorCode || refusals.length > 0)
      throw new Error(`Sync failed: ${JSON.stringify({ errorCode, refusals })}`);
  }
}

export function buildPositionStamp(phone: Phone, fix = DEFAULT_FIX) {
  return createPositionStamp(
    { ...fix, gpsTime: phone.services.clock.getTime().toISOString(), isMockLocation: false },
    0,
  );
}

export async function closePhones() {
  for (const phone of openPhones.splice(0)) {
    const { databases } = phone.services;
    await phone.close();
    for (const fileName of databases.files.keys()) await databases.deleteDatabase(fileName);
  }
}
