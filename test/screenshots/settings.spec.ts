import { createOrganization } from '../support/organization';
import { test } from '../support/previewTest';
import { chooseNewPin } from '../support/signInSteps';

test('settings of an owner', async ({ openApp }) => {
  const { owner } = await createOrganization();
  const app = await openApp(owner);
  await app.pressControl('Settings');
  await app.waitForText('Up to date');
  await app.saveScreenshot('settings/owner');
  await app.pressControl('Join another organization');
  await app.saveScreenshot('settings/close-organization');
  await app.pressControl('Cancel');
  await app.setOnline(false);
  await app.pressControl('Labs');
  await app.pressControl('Add a lab');
  await app.fillField(
    'Lab name',
    'Great Lakes Environmental and Agricultural Testing Laboratories',
  );
  await app.pressControl('Save');
  await app.waitForText(/Enter an email address/);
  await app.saveScreenshot('settings/lab-editor');
  await app.pressControl('Back');
  await app.saveScreenshot('settings/discard-changes');
  await app.pressControl('Keep editing');
  await app.fillField('Contact email', 'sample.receiving.department@greatlakestesting.example.com');
  await app.pressControl('Save');
  await app.waitForText(/^sample.receiving/);
  await app.saveScreenshot('settings/labs');
  await app.pressControl('Back');
  await app.pressControl('Sign out');
  await app.waitForText('Your work is not synced');
  await app.saveScreenshot('settings/sign-out-unsynced');
});

test('settings of a technician', async ({ openApp }) => {
  const { addMember } = await createOrganization();
  const app = await openApp(await addMember('tech'));
  await app.pressControl('Settings');
  await app.waitForText('Up to date');
  await app.saveScreenshot('settings/technician');
  await app.pressControl('Change name');
  await app.saveScreenshot('settings/change-name');
  await app.pressControl('Back');
  await app.pressControl('Change PIN');
  await app.waitForText('Enter your current PIN');
  await app.saveScreenshot('settings/change-pin');
  await app.enterPin();
  await app.waitForText('Choose a PIN');
  await chooseNewPin(app, '2468');
  await app.waitForText('Your new PIN is set');
  await app.saveScreenshot('settings/pin-changed');
  await app.pressControl('Done');
  await app.pressControl('Licenses and credits');
  await app.waitForText('Map data');
  await app.saveScreenshot('settings/credits');
  await app.pressControl('Back');
  await app.pressControl('Sign out');
  await app.saveScreenshot('settings/sign-out');
  await app.pressControl('Sign out of this phone');
  await app.waitForText('From the well to the lab');
});
