import { act } from '@testing-library/react-native';

import { getRecord } from '../../src/database/records';
import { groupPurgeRows } from '../../src/domain/readings/purgeRows';
import { DEFAULT_PURGE_CRITERIA } from '../../src/domain/readings/stabilization';
import { syncPhones } from '../support/phone';
import { createWellVisit, logPurgeRows } from '../support/readings';
import { listStoredReadings, openWellTool } from '../support/readingScreens';
import { renderApps } from '../support/renderApps';

test('the log shows the totals, the stable parameters and a countdown to the next row', async () => {
  const { tech, visitKey } = await createWellVisit();
  await logPurgeRows(tech, visitKey);
  const app = await openWellTool(tech, 'Purge log');
  expect(await app.findByText('MW-1 · 30 min · 6.0 L purged')).toBeVisible();
  expect(app.getByText('4 of 6 stable')).toBeVisible();
  expect(app.getByText(/^Next row in \d:\d\d$/)).toBeVisible();
  act(() => tech.services.clock.advanceTime(5 * 60_000));
  expect(await app.findByText('Next row is due')).toBeVisible();
});

test('a captured row keeps the meter id on the values that were not edited', async () => {
  const { tech } = await createWellVisit();
  const app = await openWellTool(tech, 'Purge log');
  await app.findByText('No rows yet');
  await app.pressControl(/^Read meter/);
  await app.pressControl('Connect to BLE-C600');
  await app.pressControl('Capture');
  await app.fillField('Depth to water', '12.42');
  await app.fillField('ORP (mV)', '-90');
  await app.pressControl('Save row');
  await app.findByText('0 of 6 stable');
  expect(await listStoredReadings(tech)).toMatchObject([
    { parameter: 'depth_to_water', value: 12.42, source: 'manual' },
    { parameter: 'ph', value: 7, source: 'bluetooth' },
    { parameter: 'conductance', value: 612, source: 'bluetooth' },
    { parameter: 'temperature', value: 11.4, source: 'bluetooth' },
    { parameter: 'orp', value: -90, source: 'manual' },
  ]);
});

test('the row after a saved one starts blank and needs a value', async () => {
  const { tech } = await createWellVisit();
  const app = await openWellTool(tech, 'Purge log');
  await app.pressControl('Type values');
  await app.fillField('pH', '7.1');
  await app.pressControl('Save row');
  await app.findByText('0 of 6 stable');
  await app.pressControl('Type values');
  await app.findByText('Last row: 7.10');
  await app.pressControl('Save row');
  expect(await app.findByText('Type at least one value.')).toBeVisible();
});

test('a voided value is replaced in its own row', async () => {
  const { tech, visitKey } = await createWellVisit();
  await logPurgeRows(tech, visitKey, [[12.42, 200, 71]]);
  const app = await openWellTool(tech, 'Purge log');
  for (const name of ['Show table', /^Row at/, 'Void pH 71.00', 'Typing error', 'Void reading'])
    await app.pressControl(name);
  await app.findByText('Voided: Typing error');
  await app.pressControl('Add missing values');
  await app.fillField('pH', '7.1');
  await app.pressControl('Save row');
  expect(await app.findByText('7.10')).toBeVisible();
  expect(groupPurgeRows(await listStoredReadings(tech))).toHaveLength(1);
});

test("a manager's criteria reach the technician", async () => {
  const { owner, tech, plan } = await createWellVisit();
  const [app] = await renderApps(owner);
  for (const name of [/^Riverside/, 'More actions', 'Purge criteria', 'Turbidity'])
    await app.pressControl(name);
  await app.fillField('pH within', '0,2');
  await app.pressControl('Save');
  await app.findByRole('button', { name: 'More actions' });
  await syncPhones(owner, tech);
  expect((await getRecord(tech.database, 'projects', plan.project.id)).purgeCriteria).toEqual([
    { ...DEFAULT_PURGE_CRITERIA[0], tolerance: 0.2 },
    ...DEFAULT_PURGE_CRITERIA.slice(1, 5),
  ]);
});
