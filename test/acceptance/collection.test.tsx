import { listRecords } from '../../src/database/records';
import { startFieldDay } from '../support/collection';
import { renderApps } from '../support/renderApps';

test('acceptance 2: a sample collected in airplane mode is saved, opens the print step and is 1 unsynced item', async () => {
  const { tech } = await startFieldDay();
  tech.services.network.setOnline(false);
  const [app] = await renderApps(tech);
  await app.pressControl('Start at MW-1');
  await app.pressControl('Collect Metals 6020');
  await app.pressControl('Collect 1 bottle');

  expect(await app.findByRole('heading', { name: /^Print label/ })).toBeVisible();
  expect(await app.findByRole('button', { name: 'Offline, 1 unsynced item' })).toBeVisible();
  expect(await listRecords(tech.database, 'samples')).toMatchObject([
    { analyses: ['Metals 6020'], accuracyM: 4 },
  ]);
});

test('acceptance 5: with location permission denied, Collect shows the blocking message and creates no sample', async () => {
  const { tech } = await startFieldDay();
  tech.services.location.setPermission('denied');
  const [app] = await renderApps(tech);
  await app.pressControl('Start at MW-1');
  await app.pressControl('Collect Metals 6020');

  expect(await app.findByText('Location access is needed')).toBeVisible();
  expect(app.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(app.queryByRole('button', { name: /^(Collect 1 bottle|Record as)/ })).toBeNull();
  expect(await listRecords(tech.database, 'samples')).toEqual([]);
});
