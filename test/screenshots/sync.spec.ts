import { createProject } from '../../src/commands/projects/createProject';
import { changeMemberRole } from '../../src/commands/team/teamRequests';
import { createOrganization } from '../support/organization';
import { syncPhones } from '../support/phone';
import { PROJECT_VALUES } from '../support/plan';
import { test } from '../support/previewTest';
import { verifyEmail } from '../support/signInSteps';

test('unsynced items', async ({ openApp }) => {
  const { owner, addMember } = await createOrganization();
  const manager = await addMember('pm');
  const app = await openApp(manager);
  await app.waitForText('Create your first project');
  await app.setOnline(false);
  await app.pressControl(/^Offline/);
  await app.waitForText('Everything is synced');
  await app.saveScreenshot('sync/outbox-empty-offline');
  await app.pressControl('Back');
  for (const name of ['Mill Street lot', 'Former Consolidated Manufactured Gas Plant, Unit 2']) {
    await app.pressControl('New project');
    await app.fillField('Project name', name);
    await app.pressControl('Save project');
    await app.waitForText('No locations yet');
    await app.pressControl('Back');
  }
  await app.pressControl('Offline, 2 unsynced items');
  await app.saveScreenshot('sync/outbox-pending');
  await changeMemberRole(owner, manager.userId, { role: 'tech', labId: null });
  await app.setOnline(true);
  await app.waitForText('Not accepted');
  await app.saveScreenshot('sync/outbox-refused');
  await app.pressControl('Back');
  await app.waitForText('Nothing assigned');
  await app.pressControl('Settings');
  await app.saveScreenshot('sync/banner-refused');
});

test('first sync on a new phone', async ({ openApp }) => {
  const { owner } = await createOrganization();
  await createProject(owner, PROJECT_VALUES);
  await syncPhones(owner);
  const app = await openApp();
  await app.page.route(/\/sync\/pull/, () => undefined);
  await verifyEmail(app, owner.getSession().account.email);
  await app.enterPin();
  await app.findControl('Review').waitFor();
  await app.saveScreenshot('sync/first-sync', { isLoading: true });
  await app.setOnline(false);
  await app.saveScreenshot('sync/first-sync-offline');
});

test('crash', async ({ openApp }) => {
  const app = await openApp((await createOrganization()).owner);
  await app.page.evaluate(() => {
    Object.defineProperty(previewServices.system, 'appVersion', {
      get() {
        throw new Error('Injected failure');
      },
    });
  });
  await app.pressControl('Settings');
  await app.waitForText('Vialtrail hit a problem');
  await app.saveScreenshot('sync/crash');
});
