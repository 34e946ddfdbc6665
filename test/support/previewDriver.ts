import { type Browser, expect, type Page } from '@playwright/test';

import { TEST_PIN } from '../../dev/logins/signIn';
import type { Phone } from './phone';
import { getSharedServer } from './testServer';

type Name = string | RegExp;

const PRESSABLE_ROLES = ['button', 'tab', 'radio', 'checkbox'] as const;
const VIEWPORT_NAME = process.env.VIEWPORT ?? '390x844';

function createPreviewDriver(page: Page) {
  // An open sheet or dialog comes last in the document.
  const findControl = (name: Name) =>
    PRESSABLE_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((left, right) => left.or(right))
      .last();
  const findText = (text: Name) =>
    page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).first();
  const pressControl = (name: Name) => findControl(name).click();
  return {
    page,
    findControl,
    findText,
    pressControl,
    waitForText: (text: Name) => expect(findText(text)).toBeVisible(),
    fillField: (name: Name, text: string) =>
      page
        .getByRole('textbox', { name, exact: true })
        .or(page.getByRole('searchbox', { name, exact: true }))
        .last()
        .fill(text),
    async enterPin(pin = TEST_PIN) {
      for (const digit of pin) await pressControl(digit);
    },
    async slideControl(name: Name) {
      await findControl(name).hover({ position: { x: 28, y: 28 } });
      const box = (await findControl(name).boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(box.x + box.width - 4, box.y + 28, { steps: 12 });
      await page.mouse.up();
    },
    async scanCode(text: string) {
      await page.waitForFunction(() => previewServices.camera.isScanning());
      await page.evaluate((code) => previewServices.camera.scanCode(code), text);
    },
    setOnline: (isOnline: boolean) =>
      page.evaluate((value) => previewServices.network.setOnline(value), isOnline),
    /** Writes `screenshots/<viewport>/<name>.png`. */
    async saveScreenshot(name: string) {
      await page.screenshot({
        path: `screenshots/${VIEWPORT_NAME}/${name}.png`,
        animations: 'disabled',
      });
    },
  };
}

export type PreviewDriver = ReturnType<typeof createPreviewDriver>;

/** Opens the app as a separate device: signed in as the user of `phone`, or signed out. */
export async function openPreview(browser: Browser, phone?: Phone, timezoneId = 'America/Detroit') {
  const [width = 0, height = 0] = VIEWPORT_NAME.split('x').map(Number);
  const context = await browser.newContext({
    viewport: { width, height },
    timezoneId,
  });
  const { apiUrl, inboxUrl } = getSharedServer();
  const items = {
    ...Object.fromEntries(phone?.services.secureStore.items ?? []),
    apiUrl,
    inboxUrl,
  };
  await context.addInitScript((initialItems) => {
    if (location.protocol === 'http:' && localStorage.length === 0)
      Object.assign(localStorage, initialItems);
  }, items);
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(error));
  // A development server's reload would interrupt the test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  await page.goto(`${process.env.PREVIEW_URL}/?app`, { timeout: 150_000 });
  await page.waitForFunction(() => 'previewServices' in globalThis);
  return createPreviewDriver(page);
}
