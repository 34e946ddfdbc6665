import { expect } from '@playwright/test';

import { loadDemo } from '../../dev/demo/loadDemo';
import { createPreviewContext } from '../support/previewDriver';
import { test } from '../support/previewTest';
import { getSharedServer } from '../support/testServer';

test('a test login’s hand-over code and seal are scanned on another phone, in airplane mode', async ({
  browser,
}) => {
  test.slow();
  await loadDemo(getSharedServer());
  const context = await createPreviewContext(browser, { viewport: { width: 1280, height: 900 } });
  const page = await context.newPage();
  await page.goto(process.env.PREVIEW_URL!);
  const getPhone = () => page.frameLocator('iframe:not([inert])');
  async function pressControls(...names: (string | RegExp)[]) {
    for (const name of names)
      await getPhone().getByRole('button', { name, exact: true }).last().click();
  }
  const scanCode = (groupName: string) =>
    page.getByRole('group', { name: groupName }).getByRole('button', { name: 'Cooler 4' }).click();

  await getPhone().getByRole('tab', { name: 'Coolers' }).click({ timeout: 150_000 });
  await pressControls(/^Cooler 4/, 'Hand over', 'Sam Ito');
  await page.getByLabel('Connection').selectOption('Airplane mode');
  await pressControls('1', '2', '3', '4');
  await expect(getPhone().getByRole('button', { name: 'Offline, 1 unsynced item' })).toBeVisible();

  await page.getByRole('button', { name: 'Courier' }).click();
  await getPhone().getByRole('tab', { name: 'Scan' }).click({ timeout: 150_000 });
  await scanCode('Hand-over codes');
  await expect(getPhone().getByText('Hold the seal in the frame')).toBeVisible();
  await scanCode('Custody seals');
  await pressControls('1', '2', '3', '4');
  await expect(getPhone().getByText('Cooler accepted')).toBeVisible();
  await context.close();
});

test('a second tab of one phone waits with a message until the first closes', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.waitForText('From the well to the lab');
  const secondTab = await app.page.context().newPage();
  await secondTab.goto(app.page.url());
  await expect(secondTab.getByText('This phone is open in another tab.')).toBeVisible();
  await app.page.close();
  await expect(secondTab.getByText('From the well to the lab')).toBeVisible();
});
