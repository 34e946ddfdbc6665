import { screen } from '@testing-library/react-native';

import { listRecords } from '../../src/database/records';
import { collectLocation, startFieldDay } from '../support/collection';
import { createTeamWithSeal } from '../support/coolerScreens';
import { shipByParcel } from '../support/custody';
import { syncPhones } from '../support/phone';
import { renderApps } from '../support/renderApps';

test('a technician whose only event is a draft sees "Nothing assigned"', async () => {
  const [app] = await renderApps((await startFieldDay({ shouldPublish: false })).tech);
  expect(await app.findByText('Nothing assigned')).toBeVisible();
});

test('a location closed with fewer bottles counts as done', async () => {
  const [app] = await renderApps((await startFieldDay()).tech);
  await app.pressControl('Start at MW-1');
  await app.pressControl('Collect VOCs 8260D');
  await app.pressControl('Fewer bottles of VOCs 8260D');
  await app.pressControl('Collect 2 bottles');
  await app.pressControl('Not now');
  await app.pressControl('Can’t sample');
  await app.pressControl('Not enough volume');
  await app.pressControl('Close location');
  await app.findByText('Closed');
  await app.pressControl('Back');
  await app.pressControl('Done (1)');
  expect(await app.findByText(/2 of 5 bottles · Not enough volume$/)).toBeVisible();
});

test('a soil sample with a depth is collected at a location added in the field', async () => {
  const { tech } = await startFieldDay();
  const [app] = await renderApps(tech);
  await app.pressControl('Open Q1 groundwater');
  await app.pressControl('Add to this event');
  await app.pressControl('Add a location');
  await app.fillField('Name', 'SB-1');
  await app.pressControl('Soil boring');
  await app.pressControl('Add location');
  await app.pressControl('Add a sample');
  await app.pressControl('Type your own');
  await app.fillField('Analysis', 'TPH 8015');
  await app.pressControl('Soil');
  await app.fillField('Bottle type', '4 oz jar');
  await app.pressControl('Add');
  await app.fillField(/^Depth from/, '2');
  await app.fillField(/^Depth to/, '4,5');
  await app.pressControl('Continue');
  await app.pressControl('Composite sample');
  await app.pressControl('Collect 1 bottle');
  await app.pressControl('Not now');
  expect(await app.findByText(/^SB-1-\d{8}-SOIL-2-4\.5FT$/)).toBeVisible();
  expect(await listRecords(tech.database, 'sampleSets')).toMatchObject([{ isComposite: true }]);
});

test('typed observations survive a restart', async () => {
  const { tech } = await startFieldDay();
  const [app] = await renderApps(tech);
  await app.pressControl('Start at MW-1');
  await app.pressControl(/^Observations/);
  await app.fillField('What did you notice?', 'Slight sheen');
  screen.unmount();
  const [restartedApp] = await renderApps(tech);
  await restartedApp.pressControl('Start at MW-1');
  expect(await restartedApp.findByText('Slight sheen')).toBeVisible();
});

test('a corrected time is shown beside the recorded one', async () => {
  const { tech, event, location } = await startFieldDay();
  await collectLocation(tech, event.id, location.id);
  await syncPhones(tech);
  const [app] = await renderApps(tech);
  await app.pressControl('Open Q1 groundwater');
  await app.pressControl('Done (1)');
  await app.pressControl(/^MW-1,/);
  await app.pressControl(/^MW-1-\d{8}$/);
  await app.pressControl('More actions');
  await app.pressControl('Correct time');
  await app.fillField(/^Time/, '0000');
  await app.fillField('Reason', 'Entered late');
  await app.pressControl('Save correction');
  expect(await app.findAllByText(/^Time corrected\. Recorded /)).toHaveLength(5);
  expect(app.getAllByText(/00:00 E.T · 44/)).toHaveLength(5);
});

test('a shipped bottle offers no Void', async () => {
  const { tech, seal, samples } = await createTeamWithSeal();
  await shipByParcel(tech, seal);
  const [app] = await renderApps(tech);
  for (const name of [
    'Open Q1 groundwater',
    'Done (1)',
    /^MW-1,/,
    /^MW-1-\d{8}$/,
    samples[0]!.code,
  ])
    await app.pressControl(name);
  await app.findByRole('button', { name: 'Correct time' });
  expect(app.queryByRole('button', { name: 'Void bottle' })).toBeNull();
});

test('long instructions are collapsed until the technician expands them', async () => {
  const instructions = `${'Gauge every well. '.repeat(20)}Lock the gate.`;
  const [app] = await renderApps((await startFieldDay({ event: { instructions } })).tech);
  await app.pressControl('Open Q1 groundwater');
  await app.findByText('To do (3)');
  expect(app.queryByText(instructions)).toBeNull();
  await app.pressControl('Show all instructions');
  expect(app.getByText(instructions)).toBeVisible();
});
