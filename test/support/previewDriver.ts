import { type Browser, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { TEST_PIN } from '../../dev/logins/signIn';
import type { Phone } from './phone';
import { DEFAULT_VIEWPORT, saveScreenshots } from './previewScreenshots';
import { getSharedServer } from './testServer';

type Name = string | RegExp;

const PRESSABLE_ROLES = ['button', 'tab', 'radio', 'checkbox'] as const;
const PIXEL_RATIO = Number(process.env.PIXEL_RATIO ?? 1);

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
    saveScreenshot: (name: string, options?: { isLoading: boolean }) =>
      saveScreenshots(page, name, options),
  };
}

export type PreviewDriver = ReturnType<typeof createPreviewDriver>;

/** Each origin in the context starts with `storedItems` and the test server's addresses. */
export async function createPreviewContext(
  browser: Browser,
  options: BrowserContextOptions,
  storedItems = new Map<string, string>(),
) {
  const context = await browser.newContext(options);
  const { apiUrl, inboxUrl } = getSharedServer();
  const items = { ...Object.fromEntries(storedItems), apiUrl, inboxUrl };
  await context.addInitScript((initialItems) => {
    if (location.protocol === 'http:' && localStorage.length === 0)
      Object.assign(localStorage, initialItems);
  }, items);
  context.on('weberror', (webError) => console.error(webError.error()));
  // A development server's reload would interrupt the test.
  await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  context.setDefaultNavigationTimeout(150_000);
  return context;
}

/** Opens the app as a separate device: signed in as the user of `phone`, or signed out. */
export async function openPreview(browser: Browser, phone?: Phone, timezoneId = 'America/Detroit') {
  const options = { viewport: DEFAULT_VIEWPORT, deviceScaleFactor: PIXEL_RATIO, timezoneId };
  const context = await createPreviewContext(browser, options, phone?.services.secureStore.items);
  const page = await context.newPage();
  await page.goto(`${process.env.PREVIEW_URL}/?app`);
  await page.waitForFunction(() => 'previewServices' in globalThis);
  return createPreviewDriver(page);
}
