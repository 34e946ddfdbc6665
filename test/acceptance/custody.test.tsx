import { waitFor } from '@testing-library/react-native';

import { listRecords } from '../../src/database/records';
import {
  chooseRecipient,
  createTeamWithSeal,
  showCooler,
  submitGoodCondition,
} from '../support/coolerScreens';
import { createCustodyTeam, createSealedCooler, shipByParcel } from '../support/custody';
import { syncPhones } from '../support/phone';
import { renderApps } from '../support/renderApps';

async function sealTwoCoolers() {
  const team = await createCustodyTeam();
  const seal = await createSealedCooler(team.tech, team.samples.slice(0, 3));
  const otherSeal = await createSealedCooler(team.tech, team.samples.slice(3), 'Cooler 2');
  await syncPhones(team.tech);
  return { ...team, seal, otherSeal };
}

test('acceptance 6: a seal scan shows the lab exactly the 3 sample codes and the instructions', async () => {
  const { receiver, samples, seal } = await sealTwoCoolers();
  const [app] = await renderApps(receiver);
  await app.findByText('Incoming (2)');
  await app.setOnline(false);
  await app.pressControl('Scan a seal');
  await app.scanCode(seal.qrText);
  expect(await app.findByText('Report to the method detection limit.')).toBeOnTheScreen();
  const shownCodes = app.getAllByText(/^P1-/).map((element) => element.props.children);
  expect(shownCodes).toEqual(samples.slice(0, 3).map((sample) => sample.code));
});

test('acceptance 7: scanning a different cooler’s seal refuses the transfer and writes no event', async () => {
  const { owner, tech, courier, otherSeal } = await sealTwoCoolers();
  const [techApp, courierApp] = await renderApps(tech, courier);
  await showCooler(techApp);
  await chooseRecipient(techApp, 'Sam Ito');
  await techApp.enterPin();
  await waitFor(
    () => {
      courier.services.system.setForeground(true);
      courierApp.getByText('Ready for you to accept');
    },
    { interval: 500 },
  );
  await courierApp.pressControl(/^Cooler 1/);
  await courierApp.pressControl('Accept cooler');
  await courierApp.scanCode(otherSeal.qrText);
  expect(
    await courierApp.findByText(`Seal ${otherSeal.sealCode} belongs to a different cooler.`),
  ).toBeOnTheScreen();
  expect(courierApp.queryByText('Enter your PIN')).toBeNull();
  await syncPhones(owner);
  for (const { database } of [courier, owner]) {
    const types = (await listRecords(database, 'custodyEvents')).map((event) => event.type);
    expect(types).toContain('sealed');
    expect(types).not.toContain('relinquished_received');
  }
});

test('acceptance 10: the PDF of a received cooler lists all events and reports "hash chain valid"', async () => {
  const { tech, receiver, seal } = await createTeamWithSeal();
  await shipByParcel(tech, seal);
  await syncPhones(tech);
  const [app] = await renderApps(receiver);
  await app.pressControl(/^Riverside Fuel Depot/);
  await app.pressControl('Receive');
  await app.scanCode(seal.qrText);
  await submitGoodCondition(app);
  await app.enterPin();
  await app.pressControl('Chain of custody');
  await app.pressControl('Export PDF');
  const { sharedFiles } = receiver.services.fileSharer;
  await waitFor(() => expect(sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
  const html = new TextDecoder().decode(sharedFiles[0]!.bytes);
  const events = await listRecords(receiver.database, 'custodyEvents');
  // Five bottles are collected and packed; the cooler is sealed, shipped, handed over and received.
  expect(events.filter((event) => html.includes(event.hash))).toHaveLength(14);
  expect(html).toContain('hash chain valid');
});
