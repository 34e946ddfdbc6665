import { createOrganization } from '../support/organization';
import { test } from '../support/previewTest';

test('unsynced items', async ({ openApp }) => {
  const { owner } = await createOrganization();
  const app = await openApp(owner);
  await app.setOnline(false);
  await app.pressControl(/^Offline/);
  await app.waitForText('Everything is synced');
  await app.saveScreenshot('sync/outbox-empty-offline');
});
