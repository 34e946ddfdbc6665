import { waitFor } from '@testing-library/react-native';

import { listProjectLocations } from '../../src/database/locations';
import { createReportedEvent } from '../support/fieldReport';
import { createWellVisit } from '../support/readings';
import { renderApps } from '../support/renderApps';

async function renderImport(text: string) {
  const { owner, plan } = await createWellVisit();
  await owner.services.filePicker.enqueueFile('wells.csv', new TextEncoder().encode(text));
  const [app] = await renderApps(owner);
  await app.pressControl(/Riverside Fuel Depot/);
  await app.pressControl('Import locations');
  await app.pressControl('Choose file');
  const listNames = async () =>
    (await listProjectLocations(owner.database, plan.project.id)).map(({ name }) => name);
  return { app, listNames };
}

test('a file is previewed with its problems, and saved only on confirmation', async () => {
  const { app, listNames } = await renderImport(
    'Name,Lat,Lon\n007,44.7,-85.6\nMW-1,44.8,-85.6\nMW-9,north,-85.6',
  );
  await app.pressControl('Problems (1)');
  expect(await app.findByText(/^“north” is not a coordinate/)).toBeVisible();
  expect(await listNames()).toHaveLength(3);
  await app.pressControl('Import 2 locations');
  expect(await app.findByText('1 added, 1 updated.')).toBeVisible();
  expect(await listNames()).toEqual(['007', 'MW-1', 'MW-2', 'MW-3']);
});

test('a column with an unknown header can be chosen', async () => {
  const { app } = await renderImport('Pozo;Lat;Lon\nP-1;44,7;-85,6');
  await app.pressControl('Change columns');
  await app.pressControl(/^Name/);
  await app.pressControl(/^Pozo/);
  await app.pressControl('Apply');
  expect(await app.findByText('Import 1 location')).toBeVisible();
});

test('a file over 10 MB is refused', async () => {
  const { app } = await renderImport('x'.repeat(10 * 2 ** 20 + 1));
  expect(await app.findByText(/larger than 10 MB/)).toBeVisible();
});

test('an export reaches the share sheet', async () => {
  const { owner } = await createReportedEvent();
  const [app] = await renderApps(owner);
  await app.pressControl(/Riverside Fuel Depot/);
  await app.pressControl('Export');
  await app.pressControl('Share EQuIS-style samples');
  const { sharedFiles } = owner.services.fileSharer;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0]!.uri).toMatch(/P1-Riverside-Fuel-Depot-equis-samples\.csv$/);
  expect(new TextDecoder().decode(sharedFiles[0]!.bytes)).toMatch(/"MW-1-\d{8}","WG","N"/);
});
