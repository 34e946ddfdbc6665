import { createProject } from '../../src/commands/projects/createProject';
import { createOrganization } from '../support/organization';
import { PROJECT_VALUES } from '../support/plan';
import { renderApps } from '../support/renderApps';

async function renderOfflineOutbox(projectNames: string[]) {
  const { owner } = await createOrganization();
  owner.services.network.setOnline(false);
  for (const name of projectNames) await createProject(owner, { ...PROJECT_VALUES, name });
  const [app] = await renderApps(owner);
  await app.pressControl(`Offline, ${projectNames.length} unsynced items`);
  return app;
}

test('the banner opens the list of unsynced items', async () => {
  const app = await renderOfflineOutbox(['Depot', 'Landfill']);
  expect(await app.findAllByText('New project')).toHaveLength(2);
});

test('a reconnect empties the list', async () => {
  const app = await renderOfflineOutbox(['Depot', 'Landfill']);
  await app.setOnline(true);
  expect(await app.findByText('Everything is synced')).toBeVisible();
});

test('case 5: one invalid item of ten stays with a reason, Retry and Export', async () => {
  const app = await renderOfflineOutbox(['A', '', ...'CDEFGHIJ']);
  await app.setOnline(true);
  expect(await app.findByText('The server did not accept one of the values.')).toBeVisible();
  expect(app.getByText('1 unsynced item')).toBeVisible();
  expect(app.getAllByRole('button', { name: /^(Retry|Export) New project$/ })).toHaveLength(2);
});
