import { deleteEvent } from '../../src/commands/events/deleteEvent';
import { importLocations } from '../../src/commands/imports/importLocations';
import { createStateCapture } from '../support/captureState';
import { startFieldDay } from '../support/collection';
import { syncPhones } from '../support/phone';
import { setDatabaseMode } from '../support/previewDatabase';
import { test } from '../support/previewTest';

const captureState = createStateCapture('fieldwork');
const OUTLINE_RING = [
  [-85.6228, 44.7644],
  [-85.6186, 44.7646],
  [-85.6183, 44.762],
  [-85.6225, 44.7618],
  [-85.6228, 44.7644],
];

test('an event that loads, fails to load and is removed by a pull', async ({ openApp }) => {
  const { owner, tech, project, event } = await startFieldDay({ wellCount: 5 });
  const bytes = new TextEncoder().encode(
    JSON.stringify({ type: 'Polygon', coordinates: [OUTLINE_RING] }),
  );
  await importLocations(owner, project.id, { name: 'boundary.geojson', bytes, options: {} });
  const app = await openApp(tech);
  await app.waitForText('Add a printer');
  await setDatabaseMode(app, 'stalled');
  await app.pressControl('Open Q1 groundwater');
  await app.saveScreenshot('fieldwork/event-loading', { isLoading: true });
  await setDatabaseMode(app, 'normal');
  await captureState(app, [], 'You are here', 'event-outline');
  await setDatabaseMode(app, 'failing');
  await captureState(app, [/^MW-1,/], 'could not be loaded', 'location-error');
  await setDatabaseMode(app, 'normal');
  await app.pressControl('Back');
  await deleteEvent(owner, event.id);
  await syncPhones(owner);
  await captureState(app, [], 'No longer on this phone', 'event-removed');
});

test('weak GPS, a duplicate and a finished event', async ({ openApp }) => {
  const app = await openApp((await startFieldDay({ wellCount: 1 })).tech);
  await captureState(app, ['Open Q1 groundwater', 'More actions'], 'Site photos', 'event-menu');
  await captureState(app, ['Blanks'], 'No blanks yet', 'blanks-empty');
  await captureState(app, ['Add a blank'], 'Equipment blank', 'add-blank');
  await app.page.evaluate(() => previewServices.location.setFix(null));
  await captureState(
    app,
    ['Back', 'Back', /^MW-1,/, 'Add a sample', 'Field duplicate'],
    'A duplicate is blind',
    'add-duplicate',
  );
  await captureState(
    app,
    ['Back', 'Collect all (3)', 'Collect 5 bottles'],
    'Waiting for GPS',
    'collect-waiting',
  );
  for (const name of ['Close', 'Close', 'Can’t sample', 'Dry', 'Close location'])
    await app.pressControl(name);
  await captureState(app, ['Back to the list'], 'Nothing left to sample', 'event-resolved');
  await captureState(app, ['Finish event'], 'Nothing is open', 'finish-complete');
  await captureState(app, ['Finish event'], 'Earlier', 'home-finished');
});
