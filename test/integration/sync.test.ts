import { createProject } from '../../src/commands/projects/createProject';
import { updateProject } from '../../src/commands/projects/updateProject';
import { getRecord, listRecords } from '../../src/database/records';
import { pullPositionSetting } from '../../src/database/syncState';
import { createOrganization } from '../support/organization';
import { type Phone, syncPhones } from '../support/phone';
import { PROJECT_VALUES } from '../support/plan';
import { waitUntil } from '../support/waitUntil';

async function createSharedProject() {
  const { owner, addMember } = await createOrganization();
  const manager = await addMember('pm');
  const { id } = await createProject(owner, PROJECT_VALUES);
  await syncPhones(owner, manager);
  return { owner, manager, id };
}

/** Runs `callback` after the server has answered the next pull, before the phone stores it. */
function interruptNextPull({ services: { network } }: Phone, callback: () => Promise<unknown>) {
  network.setInterceptor(async (_, sendRequest) => {
    network.setInterceptor(null);
    const response = await sendRequest();
    await callback();
    return response;
  });
}

test('case 2: an edit after a lost reply arrives as its own item', async () => {
  const { owner, manager } = await createSharedProject();
  const { id } = await createProject(owner, PROJECT_VALUES);
  owner.services.network.setInterceptor((_, sendRequest) =>
    sendRequest().then(() => Promise.reject(new Error('Lost reply'))),
  );
  await owner.sync.syncNow();
  owner.services.network.setInterceptor(null);
  await updateProject(owner, { id, name: 'Renamed' });
  await syncPhones(owner, manager);
  expect((await getRecord(manager.database, 'projects', id)).name).toBe('Renamed');
});

test('case 3: a login page that answers 200 leaves the item unsynced', async () => {
  const { owner } = await createOrganization();
  await createProject(owner, PROJECT_VALUES);
  owner.services.network.setInterceptor(async () => new Response('<html>Log in</html>'));
  await owner.sync.syncNow();
  expect(owner.sync.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
});

test.each([401, 408, 429, 500])('a %i reply does not mark the item failed', async (status) => {
  const { owner } = await createOrganization();
  await createProject(owner, PROJECT_VALUES);
  owner.services.network.setInterceptor(async () => Response.json({}, { status }));
  await owner.sync.syncNow();
  expect(owner.sync.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
});

test('case 7: one 503 after a reconnect is retried after 5 s', async () => {
  const { owner } = await createOrganization();
  const { network, clock } = owner.services;
  network.setOnline(false);
  owner.sync.start();
  await createProject(owner, PROJECT_VALUES);
  network.setInterceptor(async () => new Response('', { status: 503 }));
  network.setOnline(true);
  await waitUntil(() => owner.sync.getStatus().errorCode !== null);
  network.setInterceptor(null);
  clock.advanceTime(5000);
  await waitUntil(() => owner.sync.getStatus().errorCode === null);
  expect(owner.sync.getStatus().pendingCount).toBe(0);
});

test('a request that is too large is split', async () => {
  const { owner } = await createOrganization();
  for (const name of ['A', 'B', 'C']) await createProject(owner, { ...PROJECT_VALUES, name });
  owner.services.network.setInterceptor(async (request, sendRequest) => {
    const isLarge = request.method === 'POST' && (await request.json()).items.length > 1;
    return isLarge ? new Response('<html></html>', { status: 413 }) : sendRequest();
  });
  await owner.sync.syncNow();
  expect(owner.sync.getStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
});

test('case 10: a failed write rolls back the rows and the cursor of a page', async () => {
  const { owner, manager } = await createSharedProject();
  await createProject(owner, PROJECT_VALUES);
  await syncPhones(owner);
  const expectedPosition = await pullPositionSetting.readValue(manager.database);
  manager.services.databases.setStatementHook((sql) => {
    if (sql.includes('INTO codeBlocks')) throw new Error('disk I/O error');
  });
  await manager.sync.syncNow();
  expect(await listRecords(manager.database, 'projects')).toHaveLength(1);
  expect(await pullPositionSetting.readValue(manager.database)).toEqual(expectedPosition);
});

test('a pull does not overwrite an unsynced edit', async () => {
  const { owner, manager, id } = await createSharedProject();
  await updateProject(owner, { id, client: 'New client' });
  await syncPhones(owner);
  interruptNextPull(manager, () => updateProject(manager, { id, name: 'Renamed' }));
  await syncPhones(manager);
  expect((await getRecord(manager.database, 'projects', id)).name).toBe('Renamed');
});

test('a refused edit gives way to the server row that a pull skipped', async () => {
  const { owner, manager, id } = await createSharedProject();
  await updateProject(owner, { id, client: 'New client' });
  await syncPhones(owner);
  interruptNextPull(manager, () => updateProject(manager, { id, name: '' }));
  await syncPhones(manager);
  await manager.sync.syncNow();
  expect(await getRecord(manager.database, 'projects', id)).toMatchObject({
    name: PROJECT_VALUES.name,
    client: 'New client',
  });
});
