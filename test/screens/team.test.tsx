import { listMessages } from '../../dev/logins/inboxClient';
import { inviteUser } from '../../src/commands/team/teamRequests';
import { listUnsyncedItems } from '../../src/database/outbox';
import { buildEmail, createOrganization } from '../support/organization';
import type { Phone } from '../support/phone';
import { renderApps } from '../support/renderApps';
import { getSharedServer } from '../support/testServer';

async function renderFromSettings(owner: Phone, ...controlNames: (string | RegExp)[]) {
  const [app] = await renderApps(owner);
  for (const name of ['Settings', ...controlNames]) await app.pressControl(name);
  return app;
}

async function renderTechnician() {
  const { owner, addMember } = await createOrganization();
  await addMember('tech');
  return renderFromSettings(owner, 'Team', /Ana Reyes/);
}

async function renderInvitationMenu() {
  const { owner } = await createOrganization();
  const email = buildEmail('Lee');
  await inviteUser(owner, { email, role: 'tech' });
  return { email, app: await renderFromSettings(owner, 'Team', 'Invited (1)', new RegExp(email)) };
}

test('the team reports an unreachable server and loads on retry', async () => {
  const { owner } = await createOrganization();
  owner.services.network.setOnline(false);
  const app = await renderFromSettings(owner, 'Team');
  await app.findByText(/The server cannot be reached/);
  await app.setOnline(true);
  await app.pressControl('Try again');
  expect(await app.findByText('Members (1)')).toBeOnTheScreen();
});

test('an owner invites a lab receiver', async () => {
  const { owner } = await createOrganization();
  const app = await renderFromSettings(owner, 'Team', 'Invite someone', 'Lab receiver');
  await app.fillField('Email', buildEmail('Jo'));
  await app.pressControl('Send invitation');
  expect(await app.findByText('Lab receiver · Lakeshore Analytical')).toBeOnTheScreen();
});

test('an owner resends an invitation', async () => {
  const { app, email } = await renderInvitationMenu();
  await app.pressControl('Send again');
  await app.findByText(/was sent again/);
  expect(await listMessages(getSharedServer().inboxUrl, email)).toHaveLength(2);
});

test('an owner withdraws an invitation', async () => {
  const { app } = await renderInvitationMenu();
  await app.pressControl('Withdraw invitation');
  expect(await app.findByText('No open invitations')).toBeOnTheScreen();
});

test('an owner changes a role', async () => {
  const app = await renderTechnician();
  for (const name of [/Change role/, 'Courier', 'Save']) await app.pressControl(name);
  expect(await app.findByRole('button', { name: /Courier/ })).toBeOnTheScreen();
});

test('an owner revokes a lost phone', async () => {
  const app = await renderTechnician();
  await app.pressControl('Sign out Field phone');
  await app.pressControl('Sign out this phone');
  expect(await app.findByText('Signed out')).toBeOnTheScreen();
});

test('an owner deactivates a member after seeing their last sync, and reactivates them', async () => {
  const app = await renderTechnician();
  await app.pressControl('Deactivate');
  expect(app.getAllByText(/^Last synced/)).toHaveLength(2);
  await app.pressControl('Deactivate account');
  await app.pressControl('Reactivate');
  expect(await app.findByRole('button', { name: 'Deactivate' })).toBeOnTheScreen();
});

test('an offline lab edit queues only the changed field', async () => {
  const { owner, lab } = await createOrganization();
  owner.services.network.setOnline(false);
  const app = await renderFromSettings(owner, 'Labs', /Lakeshore Analytical/);
  await app.fillField('Lab name', 'Bayview');
  await app.pressControl('Save');
  await app.findByText('Bayview');
  const [item] = await listUnsyncedItems(owner.database);
  expect(item?.payload.data).toEqual({ id: lab.id, name: 'Bayview' });
});
