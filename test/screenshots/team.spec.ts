import { createOrganization } from '../support/organization';
import { test } from '../support/previewTest';

test('team', async ({ openApp }) => {
  const { owner, addMember } = await createOrganization();
  await addMember('tech');
  await addMember('lab');
  await addMember('pm', 'María de los Ángeles Featherstonehaugh-Villanueva');
  const app = await openApp(owner);
  await app.pressControl('Settings');
  await app.waitForText('Up to date');
  await app.setOnline(false);
  await app.pressControl('Team');
  await app.waitForText('This could not be loaded');
  await app.saveScreenshot('team/offline');
  await app.setOnline(true);
  await app.pressControl('Try again');
  await app.waitForText('Members (4)');
  await app.saveScreenshot('team/members');

  await app.pressControl(/^Ana Reyes/);
  await app.waitForText('Field phone');
  await app.saveScreenshot('team/member');
  await app.pressControl(/Change role$/);
  await app.waitForText('Carries sealed coolers');
  await app.saveScreenshot('team/change-role');
  await app.pressControl('Back');
  await app.pressControl('Sign out Field phone');
  await app.saveScreenshot('team/revoke-phone');
  await app.pressControl('Sign out this phone');
  await app.pressControl('Deactivate');
  await app.saveScreenshot('team/deactivate');
  await app.pressControl('Deactivate account');
  await app.waitForText(/^Reactivate$/);
  await app.saveScreenshot('team/member-deactivated');
  await app.pressControl('Back');

  await app.pressControl('Invited (0)');
  await app.saveScreenshot('team/invitations-empty');
  await app.pressControl('Invite someone');
  await app.fillField('Email', 'lee.park@example.com');
  await app.pressControl('Lab receiver');
  await app.saveScreenshot('team/invite');
  await app.pressControl('Send invitation');
  await app.pressControl(/^lee.park/);
  await app.saveScreenshot('team/invitation-menu');
});
