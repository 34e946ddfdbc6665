import { collectLocation } from '../support/collection';
import { createTeamWithSeal, submitGoodCondition } from '../support/coolerScreens';
import { createSealedCooler, shipByParcel, transferCooler } from '../support/custody';
import { createOrganization } from '../support/organization';
import { syncPhones } from '../support/phone';
import { createPlan, NITRATE_LINE, VOC_LINE } from '../support/plan';
import { test } from '../support/previewTest';

const LONG_NAME =
  'Former Northern Consolidated Railway Maintenance Yard and Landfill, Operable Unit 2';

test('no incoming coolers', async ({ openApp }) => {
  const app = await openApp(await (await createOrganization()).addMember('lab'));
  await app.waitForText('Lakeshore Analytical');
  await app.saveScreenshot('lab/home-empty');
  await app.pressControl('Received');
  await app.waitForText('Nothing received yet');
  await app.saveScreenshot('lab/received-empty');
});

test('intake and receipt', async ({ openApp }) => {
  const { owner, tech, courier, receiver, seal } = await createTeamWithSeal({
    lines: [VOC_LINE, { ...NITRATE_LINE, holdTimeHours: 10 }],
    event: { turnaroundDays: 2 },
  });
  await shipByParcel(tech, seal);
  for (const [name, holdTimeHours] of [
    ['Mill Street lot', 32],
    [LONG_NAME, 168],
  ] as const) {
    const plan = await createPlan(owner, [tech], {
      project: { name },
      lines: [{ ...VOC_LINE, holdTimeHours }],
    });
    const otherSeal = await createSealedCooler(
      tech,
      await collectLocation(tech, plan.event.id, plan.location.id),
    );
    if (name !== LONG_NAME) await transferCooler(tech, courier, otherSeal);
  }
  await syncPhones(tech, courier);
  const app = await openApp(receiver);
  await app.waitForText('Incoming (3)');
  await app.saveScreenshot('lab/home');
  await app.pressControl('Scan a seal');
  await app.scanCode(seal.qrText);
  await app.waitForText('Lab instructions');
  await app.saveScreenshot('lab/intake');
  await app.pressControl('Receive');
  await app.pressControl('Continue');
  await app.waitForText('Choose one.');
  await app.saveScreenshot('lab/condition-errors');
  await submitGoodCondition(app);
  await app.enterPin();
  await app.waitForText('Cooler received');
  await app.findControl('Chain of custody').waitFor();
  await app.saveScreenshot('lab/received');
  await app.pressControl('Chain of custody');
  await app.waitForText('Hash chain valid');
  await app.saveScreenshot('lab/timeline');
  await app.pressControl('Back');
  await app.pressControl('Done');

  await app.pressControl(/^Mill Street lot/);
  await app.page.evaluate(() => previewServices.location.setFix(null));
  await app.pressControl('Receive');
  await app.waitForText('Hold the seal in the frame');
  await app.saveScreenshot('lab/scan-without-offer');
  await app.pressControl('The seal will not scan');
  await app.saveScreenshot('lab/condition-without-seal');
  await app.fillField('Temperature on receipt', '9.5');
  for (const name of [
    'Seal not intact',
    'No ice',
    'Report a problem',
    /^Bottles with a problem/,
    /^P2-MW1-/,
    'Done',
    'Broken',
  ]) {
    await app.pressControl(name);
  }
  await app.fillField('Notes', 'Lid was loose on arrival.');
  await app.saveScreenshot('lab/condition-problems');
  await app.pressControl('Continue');
  await app.waitForText('Enter your PIN');
  await app.saveScreenshot('lab/pin-with-gap');
  await app.enterPin();
  await app.pressControl('Record as low accuracy');
  await app.waitForText('Cooler received');
  await app.pressControl('Chain of custody');
  await app.waitForText('Custody gap');
  await app.saveScreenshot('lab/timeline-exceptions');
  await app.pressControl('Bottles (3)');
  await app.saveScreenshot('lab/bottles');
  await app.pressControl('Back');
  await app.pressControl('Done');
  await app.pressControl('Received');
  await app.waitForText('Riverside Fuel Depot');
  await app.saveScreenshot('lab/received-list');
  await app.pressControl(/^Mill Street lot/);
  await app.waitForText('Condition on receipt');
  await app.saveScreenshot('lab/received-with-problems');
});
