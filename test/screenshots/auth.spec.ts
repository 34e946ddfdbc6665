import { inviteUser, revokeDevice } from '../../src/commands/team/teamRequests';
import { buildEmail, createOrganization } from '../support/organization';
import { test } from '../support/previewTest';
import {
  chooseNewPin,
  enterEmailedCode,
  enterNameAndPin,
  requestCode,
  submitNewOrganization,
  verifyEmail,
} from '../support/signInSteps';

test('first sign-in', async ({ openApp }) => {
  const { owner } = await createOrganization();
  const email = buildEmail('Ana');
  const app = await openApp();
  await app.waitForText('From the well to the lab');
  await app.saveScreenshot('auth/welcome');
  await app.setOnline(false);
  await requestCode(app, email);
  await app.waitForText(/cannot be reached/);
  await app.saveScreenshot('auth/welcome-offline');
  await app.setOnline(true);
  await app.fillField('6-digit code', '482');
  await app.saveScreenshot('auth/code');
  await app.fillField('6-digit code', '482913');
  await app.waitForText(/code is not right/);
  await app.saveScreenshot('auth/code-refused');
  await enterEmailedCode(app, email);
  await app.waitForText('No invitation yet');
  await app.saveScreenshot('auth/join-empty');
  await app.pressControl('Create an organization');
  await app.waitForText('Name your organization');
  await app.saveScreenshot('auth/create-organization');
  await app.pressControl('Back');
  await inviteUser(owner, { email, role: 'tech' });
  await app.waitForText('You are invited');
  await app.saveScreenshot('auth/join');
  await app.pressControl('Join Northshore Environmental');
  await app.fillField('Full name', 'Ana Reyes');
  await app.saveScreenshot('auth/name');
  await app.pressControl('Continue');
  await app.enterPin('12');
  await app.saveScreenshot('auth/new-pin');
});

test('new organization', async ({ openApp }) => {
  const app = await openApp();
  await verifyEmail(app, buildEmail('Maya'));
  await submitNewOrganization(app, 'Northshore Environmental and Geotechnical Consultants');
  await enterNameAndPin(app, 'Maya Chen');
  await app.waitForText('0 of 5 done');
  await app.saveScreenshot('projects/list-new-owner');
  for (const name of ['Invite your team', 'Lab receiver']) await app.pressControl(name);
  await app.fillField('Email', buildEmail('Jo'));
  await app.pressControl('Send invitation');
  await app.waitForText('A lab receiver needs a lab');
  await app.saveScreenshot('team/invite-without-lab');
  for (const name of ['Technician', 'Send invitation']) await app.pressControl(name);
  await app.waitForText('1 of 5 done');
  for (const name of ['Settings', 'Labs']) await app.pressControl(name);
  await app.waitForText('No labs yet');
  await app.saveScreenshot('settings/labs-empty');
});

test('revoked token and forgotten PIN', async ({ openApp }) => {
  const { owner } = await createOrganization();
  const { account, deviceId } = owner.getSession();
  await revokeDevice(owner, deviceId);
  const app = await openApp(owner);
  await app.pressControl(/^Sign in to sync/);
  await app.waitForText(/Your sign-in has ended/);
  await app.saveScreenshot('auth/outbox-expired');
  await app.pressControl('Sign in again');
  await app.waitForText('Welcome back');
  await app.saveScreenshot('auth/sign-in-again');
  await verifyEmail(app, account.email);
  await app.enterPin('0000');
  await app.waitForText(/PIN is not right/);
  await app.saveScreenshot('auth/pin-refused');
  await app.pressControl('Forgot your PIN?');
  await app.waitForText('Choose a PIN');
  await app.saveScreenshot('auth/reset-pin');
  await chooseNewPin(app, '2468');
  await enterEmailedCode(app, account.email);
  await app.waitForText('Everything is synced');
});
