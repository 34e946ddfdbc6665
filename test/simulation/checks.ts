import assert from 'node:assert/strict';

import { listRecords } from '../../src/database/records';
import { createFakeServices } from '../fakes/services';
import { listChainFailures, readAllRecords } from '../support/invariants';
import { openPhone, type Phone, syncPhones } from '../support/phone';
import { queryServer } from '../support/postgres';
import type { ServerAddresses } from '../support/testServer';
import { type Device, incrementCount, type World } from './world';

const SERVER_CREATED_KEY_PATTERN = /^(organizations|users|labs|analyses|reviewItems)\//;

async function checkItemsAppliedOnce({ devices }: World, databaseUrl: string) {
  const expectedRows: string[] = [];
  for (const { phone } of devices) {
    const items = await phone.database.queryRows<{ id: string }>('SELECT id FROM outbox');
    expectedRows.push(...items.map(({ id }) => `${id}|applied`));
  }
  const rows = await queryServer(
    databaseUrl,
    `SELECT item_id, state FROM sync_pusheditem WHERE org_id = '${devices[0]!.session.account.orgId}'`,
  );
  assert.deepEqual(rows.sort(), expectedRows.sort());
}

/** Returns the new phone that made the fresh pull. */
async function compareWithFreshPull({ phone, session }: Device, apiUrl: string) {
  const freshPhone = await openPhone(createFakeServices(apiUrl), session);
  await syncPhones(freshPhone);
  const [actual, expected] = [await readAllRecords(phone), await readAllRecords(freshPhone)];
  for (const key of Object.keys({ ...actual, ...expected })) {
    const label = `${key} of ${session.account.displayName}, against a fresh pull`;
    assert.deepEqual({ [label]: actual[key] }, { [label]: expected[key] });
  }
  return freshPhone;
}

async function checkSavedRecords({ savedKeys }: World, manager: Phone) {
  const keys = Object.keys(await readAllRecords(manager));
  const userKeys = keys.filter((key) => !SERVER_CREATED_KEY_PATTERN.test(key));
  assert.deepEqual(userKeys.sort(), [...savedKeys].sort());
  for (const photo of await listRecords(manager.database, 'photos')) {
    assert.equal(photo.uploadState, 'uploaded', `Photo ${photo.id} has no file on the server.`);
  }
}

function checkUniqueCodes({ bottleCodes }: World) {
  const repeatedCodes = bottleCodes.filter((code, index) => bottleCodes.indexOf(code) < index);
  assert.deepEqual({ repeatedCodes }, { repeatedCodes: [] });
}

/** Call it after every phone has synced. */
export async function checkInvariants(world: World, { apiUrl, databaseUrl }: ServerAddresses) {
  checkUniqueCodes(world);
  await checkItemsAppliedOnce(world, databaseUrl);
  for (const device of world.devices) {
    const freshPhone = await compareWithFreshPull(device, apiUrl);
    if (device.session.account.role !== 'pm') continue;
    await checkSavedRecords(world, freshPhone);
    assert.deepEqual(await listChainFailures(freshPhone), []);
    for (const { kind } of await listRecords(freshPhone.database, 'reviewItems')) {
      incrementCount(world.counts, `review: ${kind}`);
    }
  }
}
