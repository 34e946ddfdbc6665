import { screen } from '@testing-library/react-native';

import { syncPhones } from '../support/phone';
import { planEvent } from '../support/plan';
import { addTypedReadings, createWellVisit } from '../support/readings';
import { listStoredReadings, openWellTool } from '../support/readingScreens';
import type { AppDriver } from '../support/renderApps';

async function selectParameter(app: AppDriver, label: string) {
  await app.pressControl('Parameter');
  await app.fillField('Search', label);
  await app.pressControl(label);
}

async function submitValue(app: AppDriver, text: string) {
  await app.fillField('Value', text);
  await app.pressControl('Save reading');
}

test('case 15: 7,01 and -120 are saved, while blank and 1,234.5 get an inline error', async () => {
  const { tech } = await createWellVisit();
  const app = await openWellTool(tech, 'Add reading');
  await selectParameter(app, 'ORP');
  for (const [text, expected] of [
    ['7,01', 'Saved ORP 7.01 mV'],
    ['', 'Enter a number, such as 4.5.'],
    ['-120', 'Saved ORP −120 mV'],
    ['1,234.5', 'Enter a number, such as 4.5.'],
  ] as const) {
    await submitValue(app, text);
    expect(await app.findByText(expected)).toBeVisible();
  }
  expect(await listStoredReadings(tech)).toMatchObject([{ value: 7.01 }, { value: -120 }]);
});

test('pH 71 is saved only after a confirmation', async () => {
  const { tech } = await createWellVisit();
  const app = await openWellTool(tech, 'Add reading');
  await selectParameter(app, 'pH');
  await submitValue(app, '71');
  expect(await app.findByText('Is this value right?')).toBeVisible();
  expect(await listStoredReadings(tech)).toEqual([]);
  await app.pressControl('Save anyway');
  expect(await app.findByText('Saved pH 71.00')).toBeVisible();
});

test("a depth to water shows the previous event's value and the water elevation", async () => {
  const { owner, tech, plan, visitKey } = await createWellVisit();
  const { event } = await planEvent(owner, [], plan, { event: { date: '2020-10-08' } });
  await addTypedReadings(owner, { ...visitKey, eventId: event.id }, { depth_to_water: 11.9 });
  await syncPhones(owner, tech);
  const app = await openWellTool(tech, 'Add reading');
  await app.fillField('Value', '12.42');
  expect(await app.findByText('Last event: 11.90 ft · Water elevation 599.98 ft')).toBeVisible();
});

test('case 22: typed values are still there after the app is killed', async () => {
  const { tech } = await createWellVisit();
  const app = await openWellTool(tech, 'Purge log');
  await app.pressControl('Type values');
  await app.fillField('pH', '7,0');
  await app.pressControl('Back');
  await app.findByText('A row is not saved yet');
  await app.pressControl('Back');
  await app.pressControl('Add reading');
  await selectParameter(app, 'Another parameter');
  await app.fillField('Parameter name', 'Ferrous iron');
  await app.fillField('Unit', 'mg/L');
  await app.fillField('Value', '0.4');
  screen.unmount();

  const restartedApp = await openWellTool(tech, 'Add reading');
  await restartedApp.pressControl('Save reading');
  expect(await restartedApp.findByText('Saved Ferrous iron 0.4 mg/L')).toBeVisible();
  await restartedApp.pressControl('Back');
  await restartedApp.pressControl('Purge log');
  await restartedApp.pressControl('Continue');
  expect(await restartedApp.findByLabelText('pH')).toHaveDisplayValue('7,0');
});

test('a voided reading stays in the list with its reason', async () => {
  const { tech, visitKey } = await createWellVisit();
  await addTypedReadings(tech, visitKey, { ph: 71 });
  const app = await openWellTool(tech, /^Readings/);
  await app.pressControl(/pH 71.00/);
  await app.pressControl('Void pH 71.00');
  await app.pressControl('Typing error');
  await app.pressControl('Void reading');
  await app.findByText('Typed');
  await app.pressControl('Close');
  expect(app.getByText('Voided: Typing error')).toBeVisible();
});
