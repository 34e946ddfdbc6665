import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { listRecords } from '../../src/database/records';
import { createTeamWithSeal, showCooler } from '../support/coolerScreens';
import { createCustodyTeam, createPackedCooler, getCoolerReport } from '../support/custody';
import { renderApps } from '../support/renderApps';

async function startEmptyCooler() {
  const { tech, samples, lab } = await createCustodyTeam();
  const [app] = await renderApps(tech);
  for (const name of ['Coolers', 'New cooler', 'Start packing']) await app.pressControl(name);
  await app.findByText('This cooler is empty');
  // Discards the signal that saving the form sent.
  tech.services.haptics.signals.length = 0;
  return {
    app,
    tech,
    lab,
    codes: samples.map((sample) => sample.code) as [string, string, ...string[]],
  };
}

test('a new cooler goes to the project’s lab and can be renamed', async () => {
  const { app, tech, lab } = await startEmptyCooler();
  await app.pressControl('More actions');
  await app.pressControl('Edit cooler');
  await app.fillField('Cooler name', 'Blue cooler');
  await app.pressControl('Save');
  await app.findByText('Blue cooler');
  expect(await listRecords(tech.database, 'coolers')).toMatchObject([
    { name: 'Blue cooler', labId: lab.id },
  ]);
});

test('case 25: each accepted scan shows its code with Undo, and repeated frames add one', async () => {
  const {
    app,
    tech,
    codes: [firstCode, secondCode],
  } = await startEmptyCooler();
  await app.pressControl('Scan bottles');
  await app.findByText('Hold each label in the frame');
  await act(async () => {
    for (const code of [firstCode, secondCode, firstCode, firstCode, secondCode])
      tech.services.camera.scanCode(code);
  });
  await app.findByText(secondCode);
  await app.pressControl(`Undo ${secondCode}`);
  await app.findByText('Cooler 1 · 1 bottle');
  expect(app.getAllByText(/^P1-/).map((element) => element.props.children)).toEqual([firstCode]);
  expect(tech.services.haptics.signals).toEqual(['success', 'success']);
});

test('a refusal stays on screen when the next bottle is accepted', async () => {
  const { app, tech, codes } = await startEmptyCooler();
  await app.pressControl('Scan bottles');
  await app.scanCode('P7-MW1-0001');
  await app.scanCode(codes[0]);
  await app.findByText(codes[0]);
  expect(app.getByText(/P7-MW1-0001 belongs to another project/)).toBeOnTheScreen();
  expect(tech.services.haptics.signals).toEqual(['error', 'success']);
});

test('case 26: a code that will not scan can be typed, even without the camera', async () => {
  const { app, tech, codes } = await startEmptyCooler();
  tech.services.camera.setPermission('denied');
  await app.pressControl('Scan bottles');
  await app.findByText('Camera access is off');
  await app.pressControl('Type a code');
  await app.fillField('Bottle code', ` ${codes[0].toLowerCase()}`);
  await app.pressControl('Continue');
  expect(await app.findByText(codes[0])).toBeOnTheScreen();
});

test('case 26: a code that will not scan can be picked', async () => {
  const { app, codes } = await startEmptyCooler();
  for (const name of ['Select', 'Bottles', codes[0], 'Pack 1 bottle']) await app.pressControl(name);
  expect(await app.findByText('1 of 5 bottles')).toBeOnTheScreen();
});

test('a sample is packed whole, and a bottle taken out is listed as not packed', async () => {
  const { app, codes } = await startEmptyCooler();
  for (const name of [
    'Select',
    /^MW-1-/,
    'Pack 5 bottles',
    /5 of 5 bottles/,
    `Take out ${codes[0]}`,
    'Close',
  ]) {
    await app.pressControl(name);
  }
  expect(await app.findByText(/^1 bottle from MW-1-\d+ is not packed/)).toBeOnTheScreen();
});

test('scanning without a fix asks about low accuracy once', async () => {
  const { app, tech, codes } = await startEmptyCooler();
  tech.services.location.setFix(null);
  await app.pressControl('Scan bottles');
  await app.scanCode(codes[0]);
  await app.pressControl('Record as low accuracy');
  await app.scanCode(codes[1]);
  expect(await app.findByText('Cooler 1 · 2 bottles')).toBeOnTheScreen();
});

test('case 30: sliding twice seals once, and warnings do not block it', async () => {
  const { tech, samples } = await createCustodyTeam();
  const cooler = await createPackedCooler(tech, samples);
  const [app] = await renderApps(tech);
  await showCooler(app);
  await app.fillField('Cooler temperature', '6,4');
  await app.findByText('6.4 °C is above 6 °C. Add ice.');
  const slider = app.getByRole('button', { name: 'Slide to seal' });
  await act(async () => {
    fireEvent(slider, 'accessibilityAction');
    fireEvent(slider, 'accessibilityAction');
  });
  await app.pressControl('Not now');
  const { events } = await getCoolerReport(tech, cooler.id);
  expect(events).toMatchObject([{ type: 'sealed', details: { packTempC: 6.4 } }]);
});

test('opening a seal logs its reason, and sealing again makes a new code', async () => {
  const { tech, seal } = await createTeamWithSeal();
  const [app] = await renderApps(tech);
  await showCooler(app);
  for (const name of ['More actions', 'Open seal', 'Add ice', 'Open seal'])
    await app.pressControl(name);
  await app.slideControl('Slide to seal');
  await waitFor(() => app.getByRole('button', { name: 'Not now' }));
  const { events, cooler } = await getCoolerReport(tech, seal.coolerId);
  expect(events).toMatchObject([
    { type: 'sealed' },
    { type: 'rejected', note: 'Add ice' },
    { type: 'sealed' },
  ]);
  expect(cooler.sealCode).not.toBe(seal.sealCode);
});
