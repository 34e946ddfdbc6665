import { act, fireEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { addReadings } from '../../src/commands/readings/addReadings';
import { listRecords } from '../../src/database/records';
import { buildLocationFix, startFieldDay } from '../support/collection';
import { buildPositionStamp } from '../support/phone';
import { saveTestPrinter } from '../support/printer';
import { renderApps } from '../support/renderApps';

type FieldDay = Awaited<ReturnType<typeof startFieldDay>>;

async function renderLocationList(prepareDay: (day: FieldDay) => unknown = () => undefined) {
  const day = await startFieldDay();
  const { services, database } = day.tech;
  services.network.setOnline(false);
  await saveTestPrinter(day.tech);
  await prepareDay(day);
  const [app] = await renderApps(day.tech);
  await app.pressControl('Open Q1 groundwater');
  async function openCollectSheet(name = 'MW-1') {
    await app.pressControl(new RegExp(`^${name},`));
    await app.pressControl('Collect all (3)');
  }
  async function listCollectedSamples() {
    await app.findByRole('button', { name: 'Print 5 labels' });
    return listRecords(database, 'samples', 'ORDER BY code');
  }
  return { ...day, app, services, openCollectSheet, listCollectedSamples };
}

test('five bottles are collected and printed in 4 taps from the location list', async () => {
  const { app, services, openCollectSheet } = await renderLocationList();
  app.tapCount = 0;
  await openCollectSheet();
  await app.pressControl('Collect 5 bottles');
  await app.pressControl('Print 5 labels');
  await app.findByText('Next: MW-2');
  expect(services.labelPrinter.listQrTexts()).toHaveLength(5);
  expect(app.tapCount).toBe(4);
});

test('case 16: a well reached in 40 s gets the newest fix', async () => {
  const { app, services, locations, openCollectSheet, listCollectedSamples } =
    await renderLocationList();
  await openCollectSheet();
  await app.pressControl('Collect 5 bottles');
  await app.pressControl('Not now');
  await app.pressControl('Next: MW-2');
  await app.pressControl('Collect all (3)');
  const fix = buildLocationFix(locations[1]!);
  await act(async () => {
    services.clock.advanceTime(40_000);
    services.location.setFix(fix);
  });
  await app.pressControl('Collect 5 bottles');
  expect((await listCollectedSamples())[5]).toMatchObject(fix);
});

test('case 18: approximate location is explained and allows a low-accuracy record', async () => {
  const { app, openCollectSheet, listCollectedSamples } = await renderLocationList(({ tech }) => {
    tech.services.location.setPermission('approximate');
    tech.services.location.setFix({ lat: 44.77, lon: -85.6, accuracyM: 2000 });
  });
  await openCollectSheet();
  await app.pressControl('Collect 5 bottles');
  expect(await app.findByText('Precise location is off')).toBeVisible();
  expect(app.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await app.pressControl('Record as low accuracy');
  expect((await listCollectedSamples())[0]).toMatchObject({ accuracyM: 2000, isLowAccuracy: true });
});

test('without a fix, Collect waits and goes on by itself', async () => {
  const { app, services, location, openCollectSheet, listCollectedSamples } =
    await renderLocationList(({ tech }) => tech.services.location.setFix(null));
  await openCollectSheet();
  await app.pressControl('Collect 5 bottles');
  await app.findByText('Waiting for GPS');
  await act(async () => services.location.setFix(buildLocationFix(location)));
  expect((await listCollectedSamples())[0]).toMatchObject({ isLowAccuracy: false });
});

test('case 23: full storage saves nothing, prints nothing and uses no code', async () => {
  const { app, tech, services, openCollectSheet, listCollectedSamples } =
    await renderLocationList();
  await openCollectSheet();
  services.databases.setStatementHook((sql) => {
    if (sql.includes('INTO outbox')) throw new Error('database or disk is full');
  });
  await app.pressControl('Collect 5 bottles');
  expect(await app.findByText(/^Nothing was saved/)).toBeVisible();
  for (const table of ['sampleSets', 'samples', 'custodyEvents'] as const) {
    expect(await listRecords(tech.database, table)).toEqual([]);
  }
  expect(services.labelPrinter.listQrTexts()).toEqual([]);

  services.databases.setStatementHook(null);
  await app.pressControl('Collect 5 bottles');
  expect((await listCollectedSamples())[0]!.code).toBe('P1-MW1-0051');
});

test('case 30: Collect tapped twice gives each bottle one event, one code and one label', async () => {
  const { app, tech, services, openCollectSheet, listCollectedSamples } =
    await renderLocationList();
  await openCollectSheet();
  const button = await app.findByRole('button', { name: 'Collect 5 bottles' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  const codes = (await listCollectedSamples()).map((sample) => sample.code);
  await app.pressControl('Print 5 labels');
  await app.findByText('Next: MW-2');
  expect(services.labelPrinter.listQrTexts()).toEqual(codes);
  expect(await listRecords(tech.database, 'custodyEvents')).toHaveLength(5);
});

test('Collect asks first when the fix is clearly nearer another well', async () => {
  const { app, tech, openCollectSheet, listCollectedSamples } = await renderLocationList();
  await openCollectSheet('MW-2');
  await app.pressControl('Collect 5 bottles');
  expect(await app.findByText(/nearer to MW-1/)).toBeVisible();
  expect(await listRecords(tech.database, 'samples')).toEqual([]);
  await app.pressControl('Yes, this is MW-2');
  expect(await listCollectedSamples()).toHaveLength(5);
});

test('an unstable well is sampled only with a reason', async () => {
  const { app, tech, openCollectSheet, listCollectedSamples } = await renderLocationList((day) =>
    addReadings(day.tech, {
      eventId: day.event.id,
      locationId: day.location.id,
      position: buildPositionStamp(day.tech),
      purgeRowId: randomUUID(),
      values: [{ parameter: 'ph', value: 7, unit: 'pH', meterId: null }],
    }),
  );
  await openCollectSheet();
  await app.pressControl('Collect 5 bottles');
  expect(await app.findByText('Fill this in.')).toBeVisible();
  await app.pressControl('Purged dry');
  await app.pressControl('Collect 5 bottles');
  expect(await listCollectedSamples()).toHaveLength(5);
  expect(await listRecords(tech.database, 'locationVisits')).toMatchObject([
    { unstableReason: 'Purged dry' },
  ]);
});

test('the location list gives distance and direction', async () => {
  const { app } = await renderLocationList();
  expect(await app.findByText('You are here · 5 bottles')).toBeVisible();
  expect(app.getByText(/^2\d\d ft SE · 5 bottles$/)).toBeVisible();
});
