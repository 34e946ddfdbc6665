import { act, screen } from '@testing-library/react-native';

import { createWellVisit } from '../support/readings';
import { listStoredReadings, openWellTool } from '../support/readingScreens';

async function renderConnectedMeter(name = 'GDX-EA 064004P2') {
  const { tech } = await createWellVisit();
  const app = await openWellTool(tech, /^Read meter/);
  await app.pressControl(`Connect to ${name}`);
  await app.findByText('Stable');
  return { app, tech, ...tech.services };
}

test('case 19: a silent meter disables Capture until three new values arrive', async () => {
  const { app, clock, meterLink } = await renderConnectedMeter();
  const captureButton = app.getByRole('button', { name: 'Capture', disabled: false });
  meterLink.setSilent(true);
  act(() => clock.advanceTime(4000));
  expect(app.getByText(/The meter stopped sending/)).toBeVisible();
  expect(captureButton).toBeDisabled();
  act(() => meterLink.sendValues(7, 7));
  expect(captureButton).toBeDisabled();
  act(() => meterLink.sendValues(7));
  expect(captureButton).toBeEnabled();
});

test('a dropped connection returns to the meter list and saves nothing', async () => {
  const { app, tech, meterLink } = await renderConnectedMeter();
  act(() => meterLink.dropConnection());
  expect(await app.findByText('Strong signal · −52 dBm')).toBeVisible();
  expect(app.getByText('Connection lost')).toBeVisible();
  expect(await listStoredReadings(tech)).toEqual([]);
});

test('the meter stays connected after its screen closes', async () => {
  const { app } = await renderConnectedMeter();
  await app.pressControl('Back');
  expect(
    await app.findByRole('button', { name: 'Read meter, Live · GDX-EA 064004P2' }),
  ).toBeVisible();
});

test('the last meter reconnects without a tap after a restart', async () => {
  const { tech, meterLink } = await renderConnectedMeter('BLE-C600');
  screen.unmount();
  expect(meterLink.getState().status).toBe('disconnected');
  const app = await openWellTool(tech, /^Read meter/);
  await app.pressControl('Capture all 5');
  expect(await app.findByText('Saved 5 readings')).toBeVisible();
});

test('with Bluetooth denied, only manual entry is offered', async () => {
  const { tech } = await createWellVisit();
  tech.services.meterLink.setPermission('denied');
  const app = await openWellTool(tech, /^Read meter, Bluetooth is not allowed/);
  expect(await app.findByText('Bluetooth access is off')).toBeVisible();
  expect(app.queryByText('Nearby meters')).toBeNull();
  await app.pressControl('Type a reading');
  expect(await app.findByRole('button', { name: 'Save reading' })).toBeVisible();
});
