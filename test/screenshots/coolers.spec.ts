import { collectLocation } from '../support/collection';
import { createCustodyTeam } from '../support/custody';
import { createOrganization } from '../support/organization';
import { syncPhones } from '../support/phone';
import { test } from '../support/previewTest';

test('packing and sealing', async ({ openApp }) => {
  const { tech, samples, event, locations } = await createCustodyTeam();
  for (const { id } of locations.slice(1)) await collectLocation(tech, event.id, id);
  await syncPhones(tech);
  const app = await openApp(tech);
  await app.pressControl('Coolers');
  await app.waitForText('No active coolers');
  await app.saveScreenshot('coolers/list-empty');
  await app.pressControl('New cooler');
  await app.waitForText('Lakeshore Analytical');
  await app.saveScreenshot('coolers/new');
  await app.pressControl('Start packing');
  await app.waitForText('This cooler is empty');
  await app.saveScreenshot('coolers/packing-empty');

  await app.pressControl('Scan bottles');
  for (const code of [samples[0]!.code, samples[1]!.code, 'P1-MW9-0900']) {
    await app.scanCode(code);
    await app.waitForText(code);
  }
  await app.saveScreenshot('coolers/scan');
  await app.pressControl('Undo P1-MW9-0900');
  await app.waitForText('Cooler 1 · 2 bottles');
  await app.scanCode('P7-MW1-0001');
  await app.waitForText('belongs to another project');
  await app.saveScreenshot('coolers/scan-refused');
  await app.pressControl('Type a code');
  await app.fillField('Bottle code', 'MW1');
  await app.pressControl('Continue');
  await app.waitForText('That is not a bottle code');
  await app.saveScreenshot('coolers/type-code');
  await app.pressControl('Close');
  await app.pressControl('Done');

  await app.pressControl('Select');
  await app.pressControl('Select all');
  await app.saveScreenshot('coolers/select-samples');
  await app.pressControl('Bottles');
  await app.pressControl(/^P1-MW2-\d+6$/);
  await app.saveScreenshot('coolers/select-bottles');
  await app.pressControl('Pack 12 bottles');
  await app.waitForText('14 bottles in 3 samples');
  await app.fillField('Cooler temperature', '3.5');
  await app.saveScreenshot('coolers/packing');
  await app.pressControl(/^MW-2-/);
  await app.saveScreenshot('coolers/take-out');
  await app.pressControl('Close');
  await app.pressControl('More actions');
  await app.pressControl('Edit cooler');
  await app.waitForText('Cooler name');
  await app.saveScreenshot('coolers/edit');
  await app.pressControl('Back');

  await app.slideControl('Slide to seal');
  await app.pressControl('Not now');
  await app.waitForText('Seal not printed');
  await app.saveScreenshot('coolers/sealed');
  await app.pressControl('More actions');
  await app.pressControl('Open seal');
  await app.pressControl('Add ice');
  await app.saveScreenshot('coolers/open-seal');
  await app.pressControl('Open seal');
  await app.waitForText('Slide to seal');
  await app.pressControl('Back');
  await app.waitForText('Active (1)');
  await app.saveScreenshot('coolers/list');
  await app.pressControl('New cooler');
  await app.waitForText('Continue packing');
  await app.saveScreenshot('coolers/new-with-open-cooler');
});

test('no project, and no camera permission', async ({ openApp }) => {
  const app = await openApp((await createOrganization()).owner);
  await app.pressControl('Coolers');
  await app.pressControl('New cooler');
  await app.waitForText('No project on this phone');
  await app.saveScreenshot('coolers/new-without-project');
  await app.pressControl('Back');
  await app.page.evaluate(() => previewServices.camera.setPermission('denied'));
  await app.pressControl('Scan');
  await app.waitForText('Camera access is off');
  await app.saveScreenshot('coolers/camera-denied');
});
