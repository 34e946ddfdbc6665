import { act } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { subQuarters } from 'date-fns/subQuarters';

import { DEFAULT_FIX } from '../fakes/location';
import { createOrganization } from '../support/organization';
import { createPlan, createSite } from '../support/plan';
import { addAnalyses, pressControls } from '../support/planningScreens';
import { renderApps } from '../support/renderApps';

async function renderLocationEditor() {
  const { owner } = await createOrganization();
  await createSite(owner, { wellCount: 0 });
  owner.services.location.setFix({ lat: 44, lon: -85, accuracyM: 300 });
  const [app] = await renderApps(owner);
  await pressControls(app, 'Add locations', 'Add location');
  await app.findByLabelText('Latitude');
  return { app, services: owner.services };
}

test('12 wells with three analyses each are planned and published in at most 20 taps', async () => {
  const { owner, addMember } = await createOrganization();
  await addMember('tech');
  await addMember('tech', 'Ben Ortiz');
  await createSite(owner, { wellCount: 12 });
  const [app] = await renderApps(owner);
  await pressControls(
    app,
    /^Riverside/,
    'New event',
    'Technicians',
    'Ana Reyes',
    'Done',
    'Next: samples',
  );
  await addAnalyses(app, 'VOCs 8260D', 'Metals 6020', 'Nitrate 300.0');
  await app.pressControl('Publish');
  await app.findByText('Open field work');
  expect(app.getByText('12 locations · 60 bottles')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(20);
});

test('last quarter’s event is copied and published in at most 6 taps', async () => {
  const { owner } = await createOrganization();
  const date = format(subQuarters(owner.services.clock.getTime(), 1), 'yyyy-MM-dd');
  await createPlan(owner, [], { wellCount: 12, event: { name: 'Quarterly wells', date } });
  const [app] = await renderApps(owner);
  await pressControls(
    app,
    /^Riverside/,
    /^Quarterly wells/,
    'More actions',
    'Copy event',
    'Publish',
  );
  await app.findByText('Open field work');
  expect(app.tapCount).toBeLessThanOrEqual(6);
  await app.pressControl('Back');
  await app.findByText('Events (2)');
  expect(app.getAllByText('0 of 60 bottles')).toHaveLength(2);
});

test('a catalog entry edited offline fills in the next planned sample', async () => {
  const { owner } = await createOrganization();
  await createSite(owner, { wellCount: 1 });
  owner.services.network.setOnline(false);
  const [app] = await renderApps(owner);
  await pressControls(app, 'Analysis catalog', /^Ammonia/);
  await app.fillField('Bottles', '2');
  await app.pressControl('Save analysis');
  await app.findByLabelText('Search analyses');
  await pressControls(app, 'Back', 'Publish an event', 'Next: samples', 'Custom sample');
  await pressControls(app, 'Fill in from the catalog', 'Ammonia 350.1', 'Add to plan');
  expect(await app.findByText('2 × 250 mL plastic · H2SO4 · 28 d hold')).toBeVisible();
});

test('a tap on the map fills in the coordinates', async () => {
  const { app, services } = await renderLocationEditor();
  await act(async () => services.MapView.pressPosition({ lat: 33.2751234567, lon: -81.68 }));
  expect(app.getByLabelText('Latitude')).toHaveDisplayValue('33.275123');
});

test('"Use my position" waits for an accurate fix', async () => {
  const { app, services } = await renderLocationEditor();
  await app.pressControl('Use my position');
  await app.findByText('Waiting for GPS');
  await act(async () => services.location.setFix(DEFAULT_FIX));
  expect(await app.findByDisplayValue('-85.620630')).toBeVisible();
});
