import { act, waitFor } from '@testing-library/react-native';

import { listMessages } from '../../dev/logins/inboxClient';
import { verifyPin } from '../../src/commands/session/pinVerifier';
import { createLab } from '../../src/commands/team/createLab';
import { inviteUser, revokeDevice } from '../../src/commands/team/teamRequests';
import { createFakeServices } from '../fakes/services';
import { buildEmail, createOrganization } from '../support/organization';
import { renderApps } from '../support/renderApps';
import {
  chooseNewPin,
  enterEmailedCode,
  enterNameAndPin,
  requestCode,
  submitNewOrganization,
  verifyEmail,
} from '../support/signInSteps';
import { getSharedServer } from '../support/testServer';

async function renderSignedOutApp() {
  const services = createFakeServices(getSharedServer().apiUrl);
  const [app] = await renderApps({ services });
  return { app, services, email: buildEmail('Ana') };
}

test('a new user creates an organization and becomes its owner', async () => {
  const { app, email } = await renderSignedOutApp();
  await verifyEmail(app, email);
  await submitNewOrganization(app, 'Bayview');
  await enterNameAndPin(app, 'Ana Reyes');
  await app.pressControl('Settings');
  expect(await app.findByText('Owner · Bayview')).toBeVisible();
});

test('a user who signs in before being invited joins once the invitation arrives', async () => {
  const { owner } = await createOrganization();
  const { app, email } = await renderSignedOutApp();
  await verifyEmail(app, email);
  await app.findByText('No invitation yet');
  await inviteUser(owner, { email, role: 'courier' });
  await app.pressControl('Check again');
  await app.pressControl('Join Northshore Environmental');
  await enterNameAndPin(app, 'Ana Reyes');
  await app.pressControl('Settings');
  expect(await app.findByText('Courier · Northshore Environmental')).toBeVisible();
});

test('a code request that fails offline is repeated on reconnect', async () => {
  const { app, email } = await renderSignedOutApp();
  await app.setOnline(false);
  await requestCode(app, email);
  await app.findByRole('button', { name: 'Try again' });
  await app.setOnline(true);
  expect(await app.findByText('Check your email')).toBeOnTheScreen();
});

test('a refused code shows an inline error', async () => {
  const { app, email } = await renderSignedOutApp();
  await requestCode(app, email);
  await app.fillField('6-digit code', '000000');
  expect(await app.findByRole('alert')).toHaveTextContent(/That code is not right/);
});

test('a new code can be requested after the countdown', async () => {
  const { app, services, email } = await renderSignedOutApp();
  await requestCode(app, email);
  await app.findByText(/You can ask for a new code in/);
  await act(async () => services.clock.advanceTime(30_000));
  await app.pressControl('Send a new code');
  await waitFor(async () =>
    expect(await listMessages(getSharedServer().inboxUrl, email)).toHaveLength(2),
  );
});

test('a user with a revoked token and a forgotten PIN signs in again and resumes syncing', async () => {
  const { owner } = await createOrganization();
  const { account, deviceId } = owner.getSession();
  await createLab(owner, { name: 'Bayview', contactEmail: 'lab@example.com' });
  await revokeDevice(owner, deviceId);
  const [app] = await renderApps(owner);
  await app.pressControl('Sign in to sync, 1 unsynced item');
  await app.pressControl('Sign in again');
  await verifyEmail(app, account.email);
  await app.pressControl('Forgot your PIN?');
  await chooseNewPin(app, '2468');
  await enterEmailedCode(app, account.email);
  expect(await app.findByText('Everything is synced')).toBeOnTheScreen();
  await expect(verifyPin(owner, '2468')).resolves.toBeUndefined();
});
