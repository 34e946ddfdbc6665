import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { addPhoto } from '../../src/commands/photos/addPhoto';
import { addReadings } from '../../src/commands/readings/addReadings';
import { findEventRun } from '../../src/database/fieldworkEvents';
import { listRecords } from '../../src/database/records';
import { getParameterUnit } from '../../src/domain/readings/parameters';
import { PURGE_PARAMETERS } from '../../src/domain/readings/purgeRows';
import type { Location, TableName } from '../../src/domain/records';
import { buildLocationFix, startFieldDay } from '../support/collection';
import { buildPositionStamp, type Phone, syncPhones } from '../support/phone';
import { METALS_LINE, NITRATE_LINE, VOC_LINE } from '../support/plan';
import { saveTestPrinter } from '../support/printer';
import { type AppDriver, renderApps } from '../support/renderApps';

const PURGE_ROW_COUNT = 8;
const TEST_TIMEOUT_MS = 600_000;

async function logPurge(phone: Phone, eventId: string, locationId: string) {
  const origin = { eventId, locationId, position: buildPositionStamp(phone) };
  const values = PURGE_PARAMETERS.map((parameter) => ({
    parameter,
    value: 7,
    unit: getParameterUnit(parameter, 'ft'),
    meterId: null,
  }));
  for (let rowIndex = 0; rowIndex < PURGE_ROW_COUNT; rowIndex++) {
    await addReadings(phone, { ...origin, values, purgeRowId: randomUUID() });
  }
}

async function pressControls(app: AppDriver, ...names: (string | RegExp)[]) {
  for (const name of names) await app.pressControl(name);
}

async function sampleWells(app: AppDriver, phone: Phone, wells: Location[]) {
  for (const well of wells) {
    await act(async () => phone.services.location.setFix(buildLocationFix(well)));
    await app.pressControl(new RegExp(`^(Start at|Continue at|Next:) ${well.name}$`));
    await pressControls(app, 'Collect all (3)', 'Collect 5 bottles', 'Print 5 labels');
  }
}

test(
  'a 12-well day done offline, with a restart, reaches the server whole',
  async () => {
    const { owner, tech, event, locations } = await startFieldDay({
      wellCount: 12,
      lines: [VOC_LINE, METALS_LINE, NITRATE_LINE, { ...VOC_LINE, qcType: 'trip_blank' }],
    });
    const dryWell = locations[5]!;
    tech.services.network.setOnline(false);
    await saveTestPrinter(tech);
    for (const well of locations) if (well !== dryWell) await logPurge(tech, event.id, well.id);
    const [sourceUri = ''] = await tech.services.photoLibrary.pickPhotos();
    await addPhoto(tech, {
      eventId: event.id,
      locationId: locations[0]!.id,
      sourceUri,
      position: null,
    });

    let [app] = await renderApps(tech);
    await sampleWells(app, tech, locations.slice(0, 5));
    await pressControls(
      app,
      'Add a sample',
      'Field duplicate',
      'Continue',
      'Collect 5 bottles',
      'Print 5 labels',
    );
    await app.findByText('Field duplicate');
    await pressControls(app, 'Back', /^MW-6,/, /^Observations/);
    await app.fillField('What did you notice?', 'Silt at 26 ft');
    await pressControls(app, 'Save', 'Can’t sample', 'Dry', 'Close location');
    await app.findByText('Reopen');

    screen.unmount();
    [app] = await renderApps(tech);
    await sampleWells(app, tech, locations.slice(6));
    await pressControls(app, /^MW-12-\d{8}$/, /^Nitrate/, 'Void bottle', 'Broken', 'Void bottle');
    await app.findByText('Voided: Broken');
    await pressControls(app, 'Back', 'Collect all (1)', 'Collect 1 bottle', 'Print label');
    await pressControls(app, 'Back to the list', 'More actions', 'Finish event');
    expect(await app.findByText('60 bottles not packed')).toBeVisible();
    await pressControls(app, /^Blanks,/, /^Collect VOCs/, 'Collect 3 bottles', 'Print 3 labels');
    await app.findByRole('button', { name: 'Add a blank' });
    await pressControls(app, 'Back', 'Finish anyway');
    await app.findByText('Earlier');
    screen.unmount();

    tech.services.network.setOnline(true);
    await syncPhones(tech);
    await tech.sync.uploadPhotos();
    await syncPhones(owner);
    const expectedRowCounts = {
      sampleSets: 13,
      samples: 64,
      labelPrints: 64,
      custodyEvents: 65,
      readings: 704,
      reviewItems: 0,
    };
    for (const [table, rowCount] of Object.entries(expectedRowCounts)) {
      expect(await listRecords(owner.database, table as TableName)).toHaveLength(rowCount);
    }
    expect(await listRecords(owner.database, 'photos')).toMatchObject([
      { uploadState: 'uploaded' },
    ]);
    expect(await listRecords(owner.database, 'locationVisits')).toMatchObject([
      {
        locationId: dryWell.id,
        outcome: 'not_sampled',
        outcomeReason: 'Dry',
        observations: 'Silt at 26 ft',
      },
    ]);
    expect(await findEventRun(owner.database, event.id)).toMatchObject({
      event: { status: 'completed' },
      progress: { resolvedLocationCount: 12, bottleCount: 63, openCount: 0 },
    });
  },
  TEST_TIMEOUT_MS,
);
