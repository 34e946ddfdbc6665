import { deleteEvent } from '../../src/commands/events/deleteEvent';
import { createProject } from '../../src/commands/projects/createProject';
import { collectLocation } from '../support/collection';
import { createOrganization } from '../support/organization';
import { syncPhones } from '../support/phone';
import { createPlan, createSite, planEvent, PROJECT_VALUES } from '../support/plan';
import { test } from '../support/previewTest';

const LONG_NAME = 'Former Northern Michigan Consolidated Manufactured Gas Plant, Operable Unit 2';

test('first project', async ({ openApp }) => {
  const { owner } = await createOrganization();
  const app = await openApp(owner);
  await app.waitForText('1 of 5 done');
  await app.saveScreenshot('projects/list-empty');
  await app.pressControl('New project');
  await app.pressControl('Save project');
  await app.waitForText('Fill this in.');
  await app.saveScreenshot('projects/project-editor-error');
  await app.fillField('Project name', 'Riverside Fuel Depot');
  await app.pressControl('Site time zone');
  await app.saveScreenshot('projects/time-zones');
  await app.pressControl('Close');
  await app.pressControl('Save project');
  await app.waitForText('No locations yet');
  await app.saveScreenshot('projects/project-empty');
  await app.pressControl('Add location');
  await app.fillField('Location name', 'MW-1');
  await app.pressControl('Use my position');
  await app.saveScreenshot('projects/location-editor');
  await app.fillField('Screen top', '25');
  await app.fillField('Screen bottom', '15');
  await app.pressControl('Save location');
  await app.findText('The bottom cannot be above the top.').scrollIntoViewIfNeeded();
  await app.saveScreenshot('projects/location-editor-error');
  await app.fillField('Screen bottom', '35');
  await app.pressControl('Save location');
  await app.waitForText('Locations (1)');
  await app.page.evaluate(() => previewServices.location.setFix(null));
  await app.pressControl('Add location');
  await app.pressControl('Use my position');
  await app.waitForText('Waiting for GPS');
  await app.saveScreenshot('projects/location-editor-waiting');
  await app.pressControl('Cancel');
  await app.page.evaluate(() => previewServices.location.setPermission('denied'));
  await app.pressControl('Use my position');
  await app.waitForText('Location access is needed');
  await app.saveScreenshot('projects/location-editor-denied');
});

test('event editor', async ({ openApp }) => {
  const { owner, addMember } = await createOrganization();
  await addMember('tech');
  await createSite(owner, { wellCount: 12 });
  const app = await openApp(owner);
  await app.waitForText('4 of 5 done');
  await app.saveScreenshot('projects/list-checklist');
  await app.pressControl('Publish an event');
  await app.fillField('Field instructions', 'Low-flow purge. Gate code 4471.');
  await app.saveScreenshot('projects/event-editor-details');
  await app.pressControl('Next: samples');
  await app.saveScreenshot('projects/event-editor-empty');
  await app.pressControl('Add analyses');
  for (const name of ['VOCs 8260D', 'Metals 6020', 'Nitrate 300.0', 'Sulfate 300.0']) {
    await app.fillField('Search', name.split(' ')[1]!);
    await app.pressControl(name);
  }
  await app.saveScreenshot('projects/analysis-picker');
  await app.pressControl('Done');
  await app.pressControl('Share bottles');
  await app.saveScreenshot('projects/add-analyses');
  await app.pressControl('Add to plan');
  await app.pressControl('Add QC sample');
  await app.pressControl('Field duplicate');
  await app.saveScreenshot('projects/add-qc');
  await app.pressControl('Trip blank');
  await app.pressControl('Add to plan');
  await app.saveScreenshot('projects/event-editor-samples');
  await app.pressControl(/^Metals 6020/);
  await app.saveScreenshot('projects/planned-sample');
  await app.pressControl('Close');
  await app.pressControl('Show by location');
  await app.saveScreenshot('projects/event-editor-by-location');
  await app.pressControl('Bottle order');
  await app.saveScreenshot('projects/bottle-order');
  await app.pressControl('Close');
  await app.pressControl('Save draft');
  await app.waitForText('Edit event');
  await app.saveScreenshot('projects/event-draft');
  await app.pressControl('More actions');
  await app.pressControl('Delete event');
  await app.saveScreenshot('projects/event-delete');
});

test('projects in progress', async ({ openApp }) => {
  const { owner, addMember } = await createOrganization();
  const tech = await addMember('tech');
  const plan = await createPlan(owner, [tech], { wellCount: 8, event: { turnaroundDays: 5 } });
  const draft = await planEvent(owner, [], plan, {
    shouldPublish: false,
    event: {
      name: `${LONG_NAME} baseline`,
      date: '2026-10-05',
      endDate: '2026-10-07',
      assigneeIds: [],
    },
  });
  await createProject(owner, { ...PROJECT_VALUES, name: LONG_NAME });
  for (const { id } of plan.locations.slice(0, 3)) await collectLocation(tech, plan.event.id, id);
  await syncPhones(tech, owner);
  const app = await openApp(owner);
  await app.waitForText('15 of 40 bottles');
  await app.saveScreenshot('projects/list');
  await app.pressControl(/^Riverside/);
  await app.waitForText('Events (2)');
  await app.saveScreenshot('projects/project-events');
  await app.pressControl(/^Q1 groundwater/);
  await app.waitForText('Bottle order');
  await app.saveScreenshot('projects/event');
  await app.pressControl('More actions');
  await app.saveScreenshot('projects/event-menu');
  await app.pressControl('Close');
  await app.pressControl('Back');
  await app.pressControl(/baseline/);
  await app.waitForText('Nobody is assigned');
  await app.pressControl('Publish');
  await app.waitForText('Assign at least one technician');
  await app.saveScreenshot('projects/event-unassigned');
  await deleteEvent(owner, draft.event.id);
  await syncPhones(owner);
  await app.waitForText('No longer on this phone');
  await app.saveScreenshot('projects/event-removed');
  await app.pressControl('Back');
  await app.pressControl('Locations (8)');
  await app.saveScreenshot('projects/project-locations');
  await app.pressControl('More actions');
  await app.saveScreenshot('projects/project-menu');
  await app.pressControl('Archive project');
  await app.saveScreenshot('projects/project-archive');
  await app.pressControl('Archive project');
  await app.pressControl('Archived (1)');
  await app.saveScreenshot('projects/list-archived');
  await app.pressControl(/^Riverside/);
  await app.waitForText('Download records');
  await app.setOnline(false);
  await app.pressControl('Download records');
  await app.waitForText(/cannot be reached/);
  await app.saveScreenshot('projects/project-archived-offline');
});

test('analysis catalog', async ({ openApp }) => {
  const app = await openApp((await createOrganization()).owner);
  await app.pressControl('Analysis catalog');
  await app.waitForText('Ammonia 350.1');
  await app.saveScreenshot('projects/catalog');
  await app.pressControl(/^Ammonia/);
  await app.waitForText('Keep on ice');
  await app.saveScreenshot('projects/analysis-editor');
});

test('a site with 375 wells', async ({ openApp }) => {
  const { owner } = await createOrganization();
  await createSite(owner, { wellCount: 375 });
  const app = await openApp(owner);
  await app.pressControl(/^Riverside/);
  await app.waitForText('Locations (375)');
  await app.saveScreenshot('projects/project-large');
  for (const name of ['New event', 'Next: samples', 'Locations', 'Select all'])
    await app.pressControl(name);
  await app.saveScreenshot('projects/location-picker');
  for (const name of ['Done', 'Publish']) await app.pressControl(name);
  await app.saveScreenshot('projects/publish-without-samples');
  for (const name of [
    'Keep editing',
    'Add analyses',
    'Ammonia 350.1',
    'Chloride 300.0',
    'Done',
    'Add to plan',
    'Publish',
  ])
    await app.pressControl(name);
  await app.waitForText('0 of 750 bottles');
  await app.saveScreenshot('projects/event-large');
});
