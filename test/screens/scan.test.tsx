import { openCooler } from '../../src/commands/coolers/openCooler';
import { createTeamWithSeal } from '../support/coolerScreens';
import { applySeal, createOffer } from '../support/custody';
import { buildPositionStamp, type Phone, syncPhones } from '../support/phone';
import { renderApps } from '../support/renderApps';

async function scanOnTab(phone: Phone, text: string) {
  const [app] = await renderApps(phone);
  await app.pressControl('Scan');
  await app.scanCode(text);
  return app;
}

test('a label opens the chain of custody of its bottle', async () => {
  const { tech, samples } = await createTeamWithSeal();
  const app = await scanOnTab(tech, samples[0]!.code);
  expect(await app.findByText('3 events checked on this phone')).toBeOnTheScreen();
});

test('a seal opens the cooler’s timeline, whose groups expand to single events', async () => {
  const { tech, seal } = await createTeamWithSeal();
  const app = await scanOnTab(tech, seal.qrText);
  await app.pressControl(/^5 bottles collected/);
  expect(await app.findAllByText(/^Collected · P1-MW1-/)).toHaveLength(5);
});

test('a seal that is offered to the user goes straight to their PIN', async () => {
  const { tech, courier, seal } = await createTeamWithSeal();
  await createOffer(tech, courier, seal);
  await syncPhones(tech, courier);
  const app = await scanOnTab(courier, seal.qrText);
  expect(await app.findByText('You take custody of 5 bottles.')).toBeOnTheScreen();
});

test.each(['tech', 'receiver'] as const)(
  'a replaced seal is named as such to the %s',
  async (role) => {
    const team = await createTeamWithSeal();
    const { tech, seal } = team;
    await openCooler(tech, { ...seal, reason: 'Add ice', position: buildPositionStamp(tech) });
    await applySeal(tech, seal.coolerId);
    await syncPhones(tech, team.receiver);
    const app = await scanOnTab(team[role], seal.qrText);
    expect(await app.findByText(/has been replaced/)).toBeOnTheScreen();
  },
);

test('the holder’s own hand-over code is refused', async () => {
  const { tech, courier, seal } = await createTeamWithSeal();
  const app = await scanOnTab(tech, (await createOffer(tech, courier, seal)).qrText);
  expect(await app.findByText(/^You already hold this cooler/)).toBeOnTheScreen();
});

test('a foreign code is refused', async () => {
  const app = await scanOnTab((await createTeamWithSeal()).courier, 'https://example.com');
  expect(await app.findByText(/^That is not a label, seal or hand-over code/)).toBeOnTheScreen();
});

test('a scan behind the code sheet closes the sheet', async () => {
  const { tech, samples } = await createTeamWithSeal();
  const [app] = await renderApps(tech);
  for (const name of ['Scan', 'Type a code']) await app.pressControl(name);
  await app.scanCode(samples[0]!.code);
  await app.findByText('Hash chain valid');
  expect(app.queryByLabelText('Bottle or seal code', { includeHiddenElements: true })).toBeNull();
});
