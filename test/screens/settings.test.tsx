import { verifyPin } from '../../src/commands/session/pinVerifier';
import { createLab } from '../../src/commands/team/createLab';
import { createOrganization } from '../support/organization';
import type { Phone } from '../support/phone';
import { renderApps } from '../support/renderApps';
import { chooseNewPin, enterEmailedCode, verifyEmail } from '../support/signInSteps';

async function renderSettings(phone: Phone) {
  const [app] = await renderApps(phone);
  await app.pressControl('Settings');
  return app;
}

async function renderOwnerSettings(rowName: string) {
  const { owner } = await createOrganization();
  const app = await renderSettings(owner);
  await app.pressControl(rowName);
  return { app, owner, email: owner.getSession().account.email };
}

test('a technician has Printers and no organization settings', async () => {
  const { addMember } = await createOrganization();
  const app = await renderSettings(await addMember('tech'));
  expect(app.getByRole('button', { name: 'Printers' })).toBeVisible();
  expect(app.queryByRole('button', { name: /^(Team|Labs|Analysis catalog)$/ })).toBeNull();
});

test('sign-out with unsynced work requires confirming its loss', async () => {
  const { owner } = await createOrganization();
  owner.services.network.setOnline(false);
  await createLab(owner, { name: 'Bayview', contactEmail: 'lab@example.com' });
  const app = await renderSettings(owner);
  await app.pressControl('Sign out');
  expect(app.getByText(/^1 record or photo exists only on this phone/)).toBeVisible();
  await app.pressControl('Delete and sign out');
  expect(await app.findByRole('button', { name: 'Send code' })).toBeVisible();
});

test('a PIN changes only when both new entries match', async () => {
  const { app, owner } = await renderOwnerSettings('Change PIN');
  await app.enterPin();
  await app.findByText('Choose a PIN');
  await app.enterPin('2468');
  await app.enterPin('2469');
  await app.findByText('The two PINs were different. Start again.');
  await chooseNewPin(app, '2468');
  await app.findByText('Your new PIN is set');
  await expect(verifyPin(owner, '2468')).resolves.toBeUndefined();
});

test('an emailed code resets a forgotten PIN', async () => {
  const { app, owner, email } = await renderOwnerSettings('Change PIN');
  await app.pressControl('Forgot your PIN?');
  await chooseNewPin(app, '2468');
  await enterEmailedCode(app, email);
  await app.findByText('Your new PIN is set');
  await expect(verifyPin(owner, '2468')).resolves.toBeUndefined();
});

test('a changed name shows in the header', async () => {
  const { app } = await renderOwnerSettings('Change name');
  await app.fillField('Full name', 'Maya Okada');
  await app.pressControl('Save');
  expect(await app.findByText('Maya Okada')).toBeOnTheScreen();
});

test('the owner of an empty organization closes it and can be invited elsewhere', async () => {
  const { app, email } = await renderOwnerSettings('Join another organization');
  await app.pressControl('Close and sign out');
  await verifyEmail(app, email);
  expect(await app.findByText('No invitation yet')).toBeOnTheScreen();
});

test('the credits name the fonts and the map data', async () => {
  const { app } = await renderOwnerSettings('Licenses and credits');
  expect(await app.findAllByText(/^(Plus Jakarta Sans|JetBrains Mono|GeoNames)$/)).toHaveLength(3);
});
