import { addDays } from 'date-fns/addDays';

import { cancelEvent } from '../../src/commands/events/cancelEvent';
import { updateVisit } from '../../src/commands/fieldwork/updateVisit';
import { updateLocation } from '../../src/commands/locations/updateLocation';
import { addReadings } from '../../src/commands/readings/addReadings';
import { getCalendarDate } from '../../src/domain/times';
import { collectLocation, startFieldDay } from '../support/collection';
import { createOrganization } from '../support/organization';
import { buildPositionStamp, syncPhones } from '../support/phone';
import { METALS_LINE, NITRATE_LINE, planEvent, VOC_LINE } from '../support/plan';
import { test } from '../support/previewTest';

async function prepareHalfDay() {
  const day = await startFieldDay({
    wellCount: 7,
    lines: [
      VOC_LINE,
      METALS_LINE,
      NITRATE_LINE,
      { ...VOC_LINE, qcType: 'field_duplicate', wellIndexes: [4] },
      { ...VOC_LINE, qcType: 'trip_blank' },
    ],
  });
  const { owner, tech, event, locations, plannedSamples, project } = day;
  const [firstId = '', dryId = '', locationId = ''] = locations.map((location) => location.id);
  const eventId = event.id;
  const position = buildPositionStamp(tech);
  await collectLocation(tech, eventId, firstId);
  await updateVisit(
    tech,
    { eventId, locationId: dryId },
    { outcome: 'not_sampled', outcomeReason: 'Dry' },
    position,
  );
  const values = [{ parameter: 'depth_to_water', value: 12.42, unit: 'ft', meterId: null }];
  await addReadings(tech, {
    eventId,
    locationId,
    position,
    values,
    purgeRowId: crypto.randomUUID(),
  });
  const line = plannedSamples.find((item) => item.locationId === locationId)!;
  await collectLocation(tech, eventId, locationId, {
    lines: [{ ...line, plannedSampleId: line.id }],
  });
  const date = getCalendarDate(addDays(new Date(), 4), project.timeZone);
  await planEvent(owner, [tech], day, { event: { name: 'Soil borings', date } });
  return day;
}

test('home without events', async ({ openApp }) => {
  const { addMember } = await createOrganization();
  const app = await openApp(await addMember('tech'));
  await app.waitForText('Nothing assigned');
  await app.saveScreenshot('fieldwork/home-empty');
});

test('from home to a voided bottle', async ({ openApp }) => {
  const app = await openApp((await prepareHalfDay()).tech);
  await app.waitForText(/printer/i);
  await app.saveScreenshot('fieldwork/home');
  await app.pressControl('Open Q1 groundwater');
  await app.waitForText('To do (6)');
  await app.saveScreenshot('fieldwork/event');
  await app.pressControl(/^MW-3,/);
  await app.waitForText('Water level');
  await app.saveScreenshot('fieldwork/location');
  await app.pressControl('Collect all (2)');
  await app.pressControl('Stays turbid');
  await app.saveScreenshot('fieldwork/collect-unstable');
  await app.pressControl('Collect 2 bottles');
  await app.waitForText('Are you at MW-3?');
  await app.saveScreenshot('fieldwork/collect-nearer');
  await app.pressControl('Yes, this is MW-3');
  await app.pressControl('Not now');
  await app.waitForText('5 labels not printed');
  await app.pressControl(/^Observations/);
  await app.fillField('What did you notice?', 'Slight sheen and a petroleum odor.');
  await app.saveScreenshot('fieldwork/observations');
  await app.pressControl('Save');
  await app.pressControl(/^MW-3-\d+$/);
  await app.pressControl(/^P1-MW3-0056/);
  await app.saveScreenshot('fieldwork/bottle-menu');
  await app.pressControl('Void bottle');
  await app.pressControl('Broken');
  await app.saveScreenshot('fieldwork/void');
  await app.pressControl('Void bottle');
  await app.pressControl(/^P1-MW3-0057/);
  await app.pressControl('Correct time');
  await app.fillField(/^Time/, '0000');
  await app.fillField('Reason', 'Entered late');
  await app.saveScreenshot('fieldwork/correct-time');
  await app.pressControl('Save correction');
  await app.waitForText('Time corrected');
  await app.saveScreenshot('fieldwork/sample');
});

test('departures from the plan', async ({ openApp }) => {
  const app = await openApp((await prepareHalfDay()).tech);
  await app.pressControl('Open Q1 groundwater');
  await app.setOnline(false);
  await app.pressControl(/^Blanks,/);
  await app.waitForText('Trip blank');
  await app.saveScreenshot('fieldwork/blanks');
  await app.pressControl('Back');
  await app.pressControl('Done (2)');
  await app.saveScreenshot('fieldwork/event-done');
  await app.pressControl(/^MW-2,/);
  await app.waitForText('Reopen');
  await app.saveScreenshot('fieldwork/location-not-sampled');
  await app.pressControl('Reopen');
  await app.pressControl('Can’t sample');
  await app.pressControl('Dry');
  await app.saveScreenshot('fieldwork/cannot-sample');
  await app.pressControl('Close location');
  await app.pressControl('Back');
  await app.pressControl('Add to this event');
  await app.pressControl('Add a location');
  await app.fillField('Name', 'SB-1');
  await app.pressControl('Soil boring');
  await app.saveScreenshot('fieldwork/add-location');
  await app.pressControl('Add location');
  await app.waitForText('No samples are planned here.');
  await app.saveScreenshot('fieldwork/location-unplanned');
  await app.pressControl('Add a sample');
  await app.pressControl('Type your own');
  await app.fillField('Analysis', 'TPH 8015');
  await app.pressControl('Soil');
  await app.fillField('Bottle type', '4 oz glass jar');
  await app.saveScreenshot('fieldwork/custom-analysis');
  await app.pressControl('Add');
  await app.saveScreenshot('fieldwork/add-sample');
  await app.pressControl('Continue');
  await app.waitForText('Composite sample');
  await app.saveScreenshot('fieldwork/collect');
  await app.pressControl('Collect 1 bottle');
  await app.pressControl('Not now');
  await app.pressControl('Back');
  await app.pressControl('More actions');
  await app.pressControl('Finish event');
  await app.waitForText('Finish anyway');
  await app.saveScreenshot('fieldwork/finish');
});

test('long names, denied location and a cancelled event', async ({ openApp }) => {
  const { owner, tech, event, location } = await startFieldDay({
    project: {
      name: 'Former Northern Consolidated Rail Yard and Bulk Fuel Terminal, Operable Unit 2',
    },
    event: {
      name: 'Semiannual groundwater compliance and natural attenuation monitoring',
      instructions:
        'Sign in at the gatehouse and wear a hard hat inside the fence. Gauge every well before you purge any of them. Sample from the cleanest well to the most contaminated one, and put all purge water in the labeled drums behind the shed.',
    },
    lines: [
      { ...VOC_LINE, analyses: ['VOCs 8260D', 'Gasoline range organics 8015', '1,4-Dioxane'] },
      METALS_LINE,
    ],
  });
  await updateLocation(owner, {
    id: location.id,
    name: 'Downgradient sentinel well beside the north culvert',
  });
  await syncPhones(owner);
  const app = await openApp(tech);
  await app.waitForText(/printer/i);
  await app.saveScreenshot('fieldwork/home-long');
  await app.page.evaluate(() => previewServices.location.setPermission('denied'));
  await app.pressControl(/^Start at/);
  await app.waitForText('Location is off');
  await app.saveScreenshot('fieldwork/location-long');
  await app.pressControl('Collect all (2)');
  await app.waitForText('Location access is needed');
  await app.saveScreenshot('fieldwork/location-denied');
  await app.pressControl('Not now');
  await app.pressControl('Back');
  await cancelEvent(owner, event.id);
  await syncPhones(owner);
  await app.waitForText('This event was cancelled');
  await app.saveScreenshot('fieldwork/event-cancelled');
});
