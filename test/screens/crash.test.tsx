import { createProject } from '../../src/commands/projects/createProject';
import { createOrganization } from '../support/organization';
import { PROJECT_VALUES } from '../support/plan';
import { type AppDriver, renderApps } from '../support/renderApps';

let errorLog: jest.SpyInstance;

// React logs each error that a boundary catches.
beforeEach(() => void (errorLog = jest.spyOn(console, 'error').mockImplementation()));
afterEach(() => errorLog.mockRestore());

async function createUnsyncedProject() {
  const { owner } = await createOrganization();
  owner.services.network.setOnline(false);
  await createProject(owner, PROJECT_VALUES);
  return owner;
}

function throwError(): never {
  throw new Error('Injected failure');
}

async function expectWorkAfterRestart(app: AppDriver) {
  await app.pressControl('Restart');
  await app.pressControl('Offline, 1 unsynced item');
  await app.setOnline(true);
  expect(await app.findByText('Everything is synced')).toBeVisible();
}

test('a screen that throws offers a restart that keeps unsynced work', async () => {
  const owner = await createUnsyncedProject();
  Object.defineProperty(owner.services.system, 'appVersion', { get: throwError });
  const [app] = await renderApps(owner);
  await app.pressControl('Settings');
  expect(await app.findByText('Vialtrail hit a problem')).toBeVisible();
  await expectWorkAfterRestart(app);
});

test('a database that fails to open offers a restart that keeps unsynced work', async () => {
  const owner = await createUnsyncedProject();
  owner.services.databases.setStatementHook(throwError);
  const [app] = await renderApps(owner);
  expect(await app.findByText('Vialtrail hit a problem')).toBeVisible();
  owner.services.databases.setStatementHook(null);
  await expectWorkAfterRestart(app);
});
