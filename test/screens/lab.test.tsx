import { act, fireEvent } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/logins/signIn';
import { createTeamWithSeal, submitGoodCondition } from '../support/coolerScreens';
import {
  createCustodyTeam,
  createSealedCooler,
  getCoolerReport,
  GOOD_CONDITION,
  receiveAtLab,
} from '../support/custody';
import { createOrganization } from '../support/organization';
import { renderApps } from '../support/renderApps';

async function startReceiptWithoutScan() {
  const team = await createTeamWithSeal();
  const [app] = await renderApps(team.receiver);
  for (const name of [/^Riverside/, 'Receive', 'The seal will not scan'])
    await app.pressControl(name);
  return { ...team, app };
}

test('a lab with nothing incoming reads "No coolers in transit"', async () => {
  const [app] = await renderApps(await (await createOrganization()).addMember('lab'));
  expect(await app.findByText('No coolers in transit')).toBeOnTheScreen();
});

test('a receipt needs an answer about the seal, the ice and the bottles', async () => {
  const { app } = await startReceiptWithoutScan();
  await app.pressControl('Continue');
  expect(await app.findAllByText('Choose one.')).toHaveLength(3);
});

test('a receipt records each problem, and an unreadable seal shows a custody gap', async () => {
  const { app, samples } = await startReceiptWithoutScan();
  const { code } = samples[0]!;
  await app.fillField('Temperature on receipt', '9.5');
  for (const name of ['Seal not intact', 'No ice', 'Report a problem', 'Continue'])
    await app.pressControl(name);
  await app.findByText('Choose at least one bottle.');
  for (const name of [/^Bottles with a problem/, code, 'Done', 'Continue'])
    await app.pressControl(name);
  await app.findByText('Choose one.');
  await app.pressControl('Headspace');
  await app.pressControl('Continue');
  await app.enterPin();
  await app.pressControl('Chain of custody');
  expect(
    await app.findByText(`Jo Okafor · seal not intact · 9.5 °C · no ice · ${code}: Headspace`),
  ).toBeOnTheScreen();
  expect(app.getByText(/^Custody gap/)).toBeOnTheScreen();
});

test('a seal that was reported as unreadable can be scanned after all', async () => {
  const { app, seal } = await startReceiptWithoutScan();
  await app.pressControl('Scan again');
  await app.scanCode(seal.qrText);
  await submitGoodCondition(app);
  expect(await app.findByLabelText(`Seal ${seal.sealCode} matches`)).toBeOnTheScreen();
});

test('a cooler received too warm is marked in the list and shows its condition', async () => {
  const { receiver, seal } = await createTeamWithSeal();
  await receiveAtLab(receiver, seal, { condition: { ...GOOD_CONDITION, temperatureC: 9.5 } });
  const [app] = await renderApps(receiver);
  for (const name of ['Received', 'Exceptions']) await app.pressControl(name);
  expect(await app.findByText('Jo Okafor · seal intact · 9.5 °C')).toBeOnTheScreen();
});

test('going back from the PIN keeps the condition', async () => {
  const { app } = await startReceiptWithoutScan();
  await submitGoodCondition(app);
  await app.findByText('Enter your PIN');
  await app.pressControl('Back');
  expect(await app.findByDisplayValue('3,8')).toBeOnTheScreen();
  expect(app.getByRole('radio', { name: 'All bottles OK' })).toBeChecked();
});

test('case 30: confirming a receipt twice writes one event', async () => {
  const { app, receiver, seal } = await startReceiptWithoutScan();
  await submitGoodCondition(app);
  await app.enterPin(TEST_PIN.slice(0, 3));
  const lastKey = app.getByRole('button', { name: TEST_PIN[3] });
  await act(async () => {
    fireEvent.press(lastKey);
    fireEvent.press(lastKey);
  });
  await app.findByText('Cooler received');
  const { events } = await getCoolerReport(receiver, seal.coolerId);
  expect(events).toMatchObject([{ type: 'sealed' }, { type: 'lab_received' }]);
});

test('a cooler that never synced is received from its seal', async () => {
  const { tech, receiver, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  const [app] = await renderApps(receiver);
  await app.pressControl('Scan a seal');
  await app.scanCode(seal.qrText);
  await app.fillField('Temperature on receipt', '4');
  for (const name of ['Seal intact', 'Ice present', 'Bottles OK, except as noted', 'Continue'])
    await app.pressControl(name);
  await app.enterPin();
  await app.pressControl('Done');
  await app.pressControl('Received');
  expect(await app.findByText('Custody gap')).toBeOnTheScreen();
});
