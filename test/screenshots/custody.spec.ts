import { createStateCapture } from '../support/captureState';
import {
  chooseRecipient,
  createTeamWithSeal,
  getEmailedCode,
  showCooler,
} from '../support/coolerScreens';
import {
  createCustodyTeam,
  createOffer,
  createSealedCooler,
  receiveAtLab,
} from '../support/custody';
import { syncPhones } from '../support/phone';
import { VOC_LINE } from '../support/plan';
import { test } from '../support/previewTest';

const captureState = createStateCapture('custody');

test('handing over and shipping', async ({ openApp }) => {
  const { tech, courier, seal, samples } = await createTeamWithSeal();
  const app = await openApp(tech);
  await app.waitForText('Riverside Fuel Depot');
  await app.pressControl('Scan');
  await app.waitForText('Hold the code in the frame');
  await app.saveScreenshot('custody/scan-tab');
  await app.scanCode(samples[0]!.code);
  await app.waitForText('Hash chain valid');
  await app.saveScreenshot('custody/bottle');
  await app.pressControl('Back');

  await showCooler(app);
  await app.waitForText('Lab instructions');
  await app.pressControl('Hand over');
  await app.waitForText('Sam Ito');
  await app.saveScreenshot('custody/recipients');
  await app.pressControl('Sam Ito');
  await app.enterPin('0000');
  await app.waitForText('That PIN is not right');
  await app.saveScreenshot('custody/wrong-pin');
  await app.enterPin();
  await app.waitForText('Neither phone needs a signal');
  await app.saveScreenshot('custody/offer');

  await app.pressControl('Use this phone');
  await app.waitForText('Email a code to Sam Ito');
  await app.saveScreenshot('custody/same-phone');
  await app.pressControl('Email a code to Sam Ito');
  await app.waitForText('Enter the code');
  await app.saveScreenshot('custody/same-phone-code');
  await app.fillField('6-digit code', await getEmailedCode(courier));
  await app.waitForText('Scan the seal on the cooler');
  await app.pressControl('Back');
  await app.pressControl('Cancel hand-over');
  await app.saveScreenshot('custody/cancel');
  await app.pressControl('Yes, cancel it');

  await chooseRecipient(app, 'Ship with a carrier');
  await app.pressControl('FedEx');
  await app.fillField('Tracking number', '7712 3456 7890');
  await app.saveScreenshot('custody/ship');
  await app.pressControl('Continue');
  await app.scanCode(samples[0]!.code);
  await app.waitForText('That is not a Vialtrail custody seal');
  await app.saveScreenshot('custody/ship-scan-refused');
  await app.scanCode(seal.qrText);
  await app.enterPin();
  await app.waitForText('Cooler shipped');
  await app.saveScreenshot('custody/shipped');
});

test('a courier accepts', async ({ openApp }) => {
  const { tech, courier, seal } = await createTeamWithSeal();
  const app = await openApp(courier);
  await app.waitForText('No coolers to carry');
  await app.saveScreenshot('custody/courier-empty');
  await createOffer(tech, courier, seal);
  await syncPhones(tech);
  await app.page.evaluate(() => previewServices.system.setForeground(true));
  await app.waitForText('Ready for you to accept');
  await app.saveScreenshot('custody/courier-home');
  await app.setOnline(false);
  await app.pressControl(/^Cooler 1/);
  await app.waitForText('Accept cooler');
  await app.saveScreenshot('custody/courier-cooler');
  await app.pressControl('Accept cooler');
  await app.waitForText('Hold the seal in the frame');
  await app.saveScreenshot('custody/accept-scan');
  await app.scanCode(seal.qrText);
  await app.waitForText('Enter your PIN');
  await app.saveScreenshot('custody/accept-pin');
  await app.enterPin();
  await app.waitForText('Cooler accepted');
  await app.pressControl('Chain of custody');
  await app.waitForText('Handed over');
  await app.saveScreenshot('custody/courier-timeline');
});

test('a hand-over with long names', async ({ openApp }) => {
  const { tech, receiver, samples } = await createCustodyTeam({
    project: { name: 'Former Northern Consolidated Rail Yard and Bulk Fuel Terminal, Unit 2' },
    lines: [
      { ...VOC_LINE, analyses: ['VOCs 8260D', 'Gasoline range organics 8015', '1,4-Dioxane'] },
    ],
  });
  const seal = await createSealedCooler(
    tech,
    samples,
    'Large blue rental cooler with the broken left handle, second trip',
  );
  await syncPhones(tech);
  const app = await openApp(tech);
  await captureState(app, ['Coolers'], 'Large blue', 'list-long');
  await captureState(app, [/^Large blue/], 'Lab instructions', 'cooler-long');
  await chooseRecipient(app, 'Lakeshore Analytical');
  await app.enterPin();
  await captureState(app, [], 'Neither phone needs a signal', 'offer-to-lab');
  await syncPhones(receiver);
  await receiveAtLab(receiver, seal);
  await syncPhones(receiver);
  await captureState(app, [], 'Cooler handed over', 'handed-over-long');
  await captureState(
    app,
    ['Done', 'Received', /^Large blue/],
    'Condition on receipt',
    'cooler-received',
  );
});
