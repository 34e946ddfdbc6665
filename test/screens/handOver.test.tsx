import { screen } from '@testing-library/react-native';

import { colors } from '../../src/constants/theme';
import {
  chooseRecipient,
  createTeamWithSeal,
  getEmailedCode,
  showCooler,
  submitGoodCondition,
} from '../support/coolerScreens';
import { createOffer, getCoolerReport, transferCooler } from '../support/custody';
import { syncPhones } from '../support/phone';
import { type AppDriver, renderApps } from '../support/renderApps';

async function readOfferQr(app: AppDriver): Promise<string> {
  return (await app.findByLabelText('Hand-over code')).props.children.props.value;
}

async function scanOfferAndSeal(app: AppDriver, offerText: string, sealText: string) {
  await app.pressControl('Scan');
  await app.scanCode(offerText);
  await app.findByText('Hold the seal in the frame');
  await app.scanCode(sealText);
}

test('a cooler goes from technician to courier to lab with no phone online', async () => {
  const { owner, tech, courier, receiver, seal } = await createTeamWithSeal();
  const phones = [tech, courier, receiver] as const;
  for (const { services } of phones) services.network.setOnline(false);
  const [techApp, courierApp, labApp] = await renderApps(...phones);
  await showCooler(techApp);
  await chooseRecipient(techApp, 'Sam Ito');
  await techApp.enterPin();
  await scanOfferAndSeal(courierApp, await readOfferQr(techApp), seal.qrText);
  await courierApp.enterPin();
  for (const name of ['Done', 'Home', /^Cooler 1/]) await courierApp.pressControl(name);
  await chooseRecipient(courierApp, 'Lakeshore Analytical');
  await courierApp.enterPin();
  await scanOfferAndSeal(labApp, await readOfferQr(courierApp), seal.qrText);
  await submitGoodCondition(labApp);
  await labApp.enterPin();
  await labApp.findByText('Cooler received');

  screen.unmount();
  for (const { services } of phones) services.network.setOnline(true);
  await syncPhones(...phones, owner);
  expect(await getCoolerReport(owner, seal.coolerId)).toMatchObject({
    cooler: { status: 'received' },
    verification: { result: 'valid' },
    exceptions: [],
  });
});

test('the holder’s screen reports the acceptance once it syncs', async () => {
  const { tech, courier, seal } = await createTeamWithSeal();
  await transferCooler(tech, courier, seal);
  const [app] = await renderApps(tech);
  await showCooler(app);
  await app.pressControl('Show hand-over');
  await syncPhones(courier);
  tech.services.clock.advanceTime(5000);
  expect(await app.findByText('Cooler handed over')).toBeOnTheScreen();
});

test.each([
  ['courier', 'Sam Ito', 'Cooler accepted'],
  ['receiver', 'Jo Okafor', 'Cooler received'],
] as const)(
  'a %s takes custody on the holder’s phone with an emailed code',
  async (role, name, resultTitle) => {
    const { tech, seal, [role]: recipient } = await createTeamWithSeal();
    await createOffer(tech, recipient, seal);
    const [app] = await renderApps(tech);
    await showCooler(app);
    for (const label of ['Show hand-over', 'Use this phone', `Email a code to ${name}`])
      await app.pressControl(label);
    await app.findByText(/^Enter the code/);
    await app.fillField('6-digit code', await getEmailedCode(recipient));
    await app.scanCode(seal.qrText);
    if (role === 'receiver') await submitGoodCondition(app);
    await app.enterPin();
    await app.findByText(resultTitle);
    expect((await getCoolerReport(tech, seal.coolerId)).cooler.custodianId).toBe(recipient.userId);
  },
);

test('shipping records the carrier and the tracking number', async () => {
  const { tech, seal } = await createTeamWithSeal();
  const [app] = await renderApps(tech);
  await showCooler(app);
  await chooseRecipient(app, 'Ship with a carrier');
  await app.pressControl('FedEx');
  await app.fillField('Tracking number', '7712 3456 7890');
  await app.pressControl('Continue');
  await app.scanCode(seal.qrText);
  await app.enterPin();
  await app.pressControl('Chain of custody');
  expect(await app.findByText('Ana Reyes · FedEx 7712 3456 7890')).toBeOnTheScreen();
});

test('a cancelled hand-over leaves the cooler with its holder', async () => {
  const { tech, courier, seal } = await createTeamWithSeal();
  await createOffer(tech, courier, seal);
  const [app] = await renderApps(tech);
  await showCooler(app);
  for (const name of ['Show hand-over', 'Cancel hand-over', 'Yes, cancel it'])
    await app.pressControl(name);
  expect(await app.findByText('5 bottles · sealed, with Ana Reyes')).toBeOnTheScreen();
});

test('a wrong PIN has its own message and writes no offer', async () => {
  const { tech, seal } = await createTeamWithSeal();
  const [app] = await renderApps(tech);
  await showCooler(app);
  await chooseRecipient(app, 'Sam Ito');
  await app.enterPin('0000');
  await app.findByText('That PIN is not right. Try again.');
  expect((await getCoolerReport(tech, seal.coolerId)).offers).toEqual([]);
});

test('case 17: denied location permission blocks the relinquisher', async () => {
  const { tech, seal } = await createTeamWithSeal();
  tech.services.location.setPermission('denied');
  const [app] = await renderApps(tech);
  await showCooler(app);
  await chooseRecipient(app, 'Sam Ito');
  await app.enterPin();
  await app.findByText('Location access is needed');
  expect((await getCoolerReport(tech, seal.coolerId)).offers).toEqual([]);
});

async function confirmAsCourier({
  tech,
  courier,
  seal,
}: Awaited<ReturnType<typeof createTeamWithSeal>>) {
  const { qrText } = await createOffer(tech, courier, seal);
  await syncPhones(tech, courier);
  const [app] = await renderApps(courier);
  await scanOfferAndSeal(app, qrText, seal.qrText);
  await app.enterPin();
  return app;
}

test('case 17: denied location permission blocks the recipient', async () => {
  const team = await createTeamWithSeal();
  team.courier.services.location.setPermission('denied');
  const app = await confirmAsCourier(team);
  await app.findByText('Location access is needed');
  const { events } = await getCoolerReport(team.courier, team.seal.coolerId);
  expect(events).toMatchObject([{ type: 'sealed' }]);
});

test('case 17: a hand-over with no fix has no position, a red flag and a valid chain', async () => {
  const team = await createTeamWithSeal();
  team.courier.services.location.setFix(null);
  const app = await confirmAsCourier(team);
  await app.pressControl('Record as low accuracy');
  await app.pressControl('Chain of custody');
  expect(await app.findByText('Low accuracy, no position')).toHaveStyle({ color: colors.danger });
  expect(app.getByText('Hash chain valid')).toBeOnTheScreen();
});
