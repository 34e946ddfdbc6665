import { test as baseTest } from '@playwright/test';

import { closePhones, type Phone } from './phone';
import { openPreview, type PreviewDriver } from './previewDriver';

/** Playwright's `test`, with an `openApp` fixture whose devices close after each test. */
export const test = baseTest.extend<{
  openApp(phone?: Phone, timezoneId?: string): Promise<PreviewDriver>;
}>({
  async openApp({ browser }, provide) {
    await provide((phone, timezoneId) => openPreview(browser, phone, timezoneId));
    await Promise.all(browser.contexts().map((context) => context.close()));
    await closePhones();
  },
});
