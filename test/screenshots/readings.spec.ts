import { expect } from '@playwright/test';

import { updateLocation } from '../../src/commands/locations/updateLocation';
import { createStateCapture } from '../support/captureState';
import { syncPhones } from '../support/phone';
import { planEvent } from '../support/plan';
import { test } from '../support/previewTest';
import { addTypedReadings, createWellVisit, logPurgeRows } from '../support/readings';

const captureState = createStateCapture('readings');

const WELL_BUTTON = /^(Start|Continue) at MW-1/;

test('manual readings', async ({ openApp }) => {
  const { owner, tech, plan, visitKey } = await createWellVisit();
  const { event } = await planEvent(owner, [], plan, { event: { date: '2020-10-08' } });
  const entry = { ...visitKey, eventId: event.id, takenAt: '2020-10-08T15:00:00.000Z' };
  await addTypedReadings(owner, entry, { depth_to_water: 11.9, ph: 6.94, conductance: 598 });
  await syncPhones(owner);
  const app = await openApp(tech);
  await captureState(app, [WELL_BUTTON, /^Readings/], 'No readings yet', 'list-empty');
  await captureState(app, ['Back', 'Purge log'], 'No rows yet', 'purge-empty');
  await captureState(app, ['Type values', 'Save row'], 'Type at least one', 'row-blank');
  for (const name of ['Back', 'Back', 'Add reading']) await app.pressControl(name);
  await app.fillField('Value', '12.42');
  await captureState(app, [], 'Water elevation', 'add');
  await captureState(app, ['Save reading'], 'Latest readings', 'add-saved');
  for (const name of ['Parameter', 'pH']) await app.pressControl(name);
  await app.fillField('Value', '71');
  await captureState(app, ['Save reading'], 'Is this value right?', 'add-implausible');
  await app.setOnline(false);
  await captureState(
    app,
    ['Save anyway', 'Parameter', 'Another parameter', 'Save reading'],
    'Fill this in',
    'add-custom-errors',
  );
  await captureState(
    app,
    ['All readings', /pH 71/, /^Void pH/, 'Typing error'],
    'stays on record',
    'void',
  );
  await captureState(app, ['Void reading'], 'Voided: Typing error', 'reading-voided');
  await captureState(app, ['Close'], 'Voided', 'list');
});

test('meters', async ({ openApp }) => {
  const app = await openApp((await createWellVisit()).tech);
  const { page } = app;
  await captureState(app, [WELL_BUTTON, /^Read meter/], 'Strong signal', 'meter-list');
  await page.evaluate(() => previewServices.meterLink.setFault('connectionStalls'));
  await captureState(app, ['Connect to BLE-C600'], 'Connecting to', 'meter-connecting');
  await page.evaluate(() => previewServices.meterLink.setFault('scanFails'));
  await captureState(app, ['Cancel'], 'The search stopped', 'meter-scan-error');
  await page.evaluate(() => previewServices.meterLink.setFault(null));
  await captureState(app, ['Try again', 'Connect to BLE-C600'], /^Stable$/, 'meter-live');
  await captureState(app, ['Capture'], 'Saved pH', 'meter-saved');
  await page.evaluate(() => previewServices.meterLink.setHold(true));
  await captureState(app, [], 'A held value', 'meter-hold');
  await page.evaluate(() => previewServices.meterLink.dropConnection());
  await captureState(app, [], 'Last used', 'meter-lost');
  await page.evaluate(() => previewServices.meterLink.setAdvertisements([]));
  await captureState(app, ['Connect to BLE-C600'], 'did not answer', 'meter-unreachable');
  await page.evaluate(() => previewServices.meterLink.setRadioOn(false));
  await captureState(app, [], 'Turn Bluetooth on', 'meter-radio-off');
  await page.evaluate(() => previewServices.meterLink.setPermission('denied'));
  await captureState(app, ['Back', /^Read meter/], 'Bluetooth access is off', 'meter-denied');
});

test('purge log', async ({ openApp }) => {
  const { tech, visitKey } = await createWellVisit();
  await logPurgeRows(tech, visitKey);
  await syncPhones(tech);
  const app = await openApp(tech);
  await captureState(app, [WELL_BUTTON, 'Purge log'], 'Next row in', 'purge');
  await captureState(app, [/^Read meter/, 'Connect to BLE-C600'], /^Stable$/, 'purge-live');
  await captureState(app, ['Capture'], 'From the meter', 'row-captured');
  await captureState(app, ['Back'], 'not saved yet', 'purge-draft');
  await app.page.evaluate(() => previewServices.location.setFix(null));
  await captureState(app, ['Continue', 'Save row', 'Show table'], 'Low accuracy', 'purge-table');
  await captureState(app, [/^Row at/], 'Void row', 'purge-row');
  await captureState(app, ['Close', 'Back', /^Readings/], 'Purge row', 'list-purge-rows');
});

test('purge criteria', async ({ openApp }) => {
  const app = await openApp((await createWellVisit()).owner);
  await captureState(
    app,
    [/^Riverside/, 'More actions', 'Purge criteria'],
    'Use defaults',
    'criteria',
  );
});

test('a purge typed straight through until it is stable', async ({ openApp }) => {
  const { owner, tech, plan } = await createWellVisit();
  const name = 'MW-1 replacement, deep bedrock well north of the former loading rack';
  await updateLocation(owner, { id: plan.location.id, name });
  await syncPhones(owner);
  const app = await openApp(tech);
  for (const control of [WELL_BUTTON, 'Purge log']) await app.pressControl(control);
  for (const turbidity of ['4.9', '4.2', '3.8']) {
    await app.pressControl('Type values');
    await app.fillField('Depth to water', '12.6');
    for (const text of ['200', '7,01', '12450', '11.4', '0.4', '-184.5', turbidity]) {
      await app.page.keyboard.press('Enter');
      await expect(app.page.locator('input:focus')).toHaveValue('');
      await app.page.keyboard.type(text);
    }
    await app.saveScreenshot('readings/row-typed');
    await app.page.keyboard.press('Enter');
    await app.waitForText(new RegExp(`^${turbidity}$`));
  }
  await captureState(app, [], 'Stable and ready', 'purge-stable');
});
