import { act, fireEvent } from '@testing-library/react-native';

import { syncPhones } from '../support/phone';
import { createWellVisit } from '../support/readings';
import { listStoredReadings, openWellTool } from '../support/readingScreens';

test('acceptance 8: after 7.01, 7.02 and 7.00, Capture saves a Bluetooth reading of 7.00 with the meter id', async () => {
  const { owner, tech } = await createWellVisit();
  const { meterLink } = tech.services;
  meterLink.setSilent(true);
  const app = await openWellTool(tech, /^Read meter/);
  await app.pressControl('Connect to GDX-EA 064004P2');
  const captureButton = await app.findByRole('button', { name: 'Capture' });

  act(() => meterLink.sendValues(7.01, 7.02));
  expect(captureButton).toBeDisabled();
  act(() => meterLink.sendValues(7.0));
  fireEvent.press(captureButton);

  expect(await app.findByText('Saved pH 7.00')).toBeVisible();
  await syncPhones(tech, owner);
  expect(await listStoredReadings(owner)).toMatchObject([
    { parameter: 'ph', value: 7, source: 'bluetooth', meterId: 'GDX-EA 064004P2', accuracyM: 4 },
  ]);
});
