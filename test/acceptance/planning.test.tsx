import { waitFor } from '@testing-library/react-native';

import { listProjectEvents } from '../../src/database/events';
import { collectLocation } from '../support/collection';
import { createOrganization } from '../support/organization';
import { syncPhones } from '../support/phone';
import { createPlan, planEvent } from '../support/plan';
import { addAnalyses, pressControls } from '../support/planningScreens';
import { renderApps } from '../support/renderApps';

test('acceptance 1: an event published in a new organization reaches the technician with its instructions', async () => {
  const { addMember } = await createOrganization();
  const tech = await addMember('tech');
  const manager = await addMember('pm');
  tech.services.network.setOnline(false);
  const [managerApp, techApp] = await renderApps(manager, tech);
  expect(await managerApp.findByText('Create your first project')).toBeVisible();

  await managerApp.pressControl('New project');
  await managerApp.fillField('Project name', 'Mill Street lot');
  await pressControls(managerApp, 'Save project', 'Add location');
  await managerApp.fillField('Location name', 'MW-3');
  await managerApp.fillField('Latitude', '44.76312');
  await managerApp.fillField('Longitude', '-85.62063');
  await pressControls(managerApp, 'Save location', 'New event');
  await managerApp.fillField('Event name', 'Baseline round');
  await managerApp.fillField('Field instructions', 'Gate code 4471.');
  await managerApp.pressControl('Next: samples');
  await addAnalyses(managerApp, 'VOCs 8260D');
  await managerApp.pressControl('Publish');
  await managerApp.findByText('Open field work');
  await waitFor(() => expect(managerApp.queryByText(/unsynced/)).toBeNull());

  await techApp.setOnline(true);
  await techApp.pressControl('Open Baseline round');
  expect(await techApp.findByText('Gate code 4471.')).toBeVisible();
});

test('acceptance 11: a draft is deleted, and a published event with samples can only be cancelled', async () => {
  const { owner, addMember } = await createOrganization();
  const plan = await createPlan(owner, []);
  await planEvent(owner, [], plan, { shouldPublish: false, event: { name: 'Soil borings' } });
  await collectLocation(owner, plan.event.id, plan.location.id);
  await syncPhones(owner);
  const [app] = await renderApps(await addMember('pm'));

  await pressControls(
    app,
    /^Riverside/,
    /^Soil borings/,
    'More actions',
    'Delete event',
    'Delete event',
  );
  expect(await app.findByText('Events (1)')).toBeVisible();

  await pressControls(app, /^Q1 groundwater/, 'More actions');
  expect(app.queryByRole('button', { name: 'Delete event' })).toBeNull();
  await pressControls(app, 'Cancel event', 'Cancel event');
  await waitFor(async () => {
    await syncPhones(owner);
    expect(await listProjectEvents(owner.database, plan.project.id)).toMatchObject([
      { name: 'Q1 groundwater', status: 'cancelled' },
    ]);
  });
});
