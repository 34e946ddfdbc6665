import { expect } from '@playwright/test';

import { createOrganization } from '../support/organization';
import { createSite } from '../support/plan';
import { test } from '../support/previewTest';

/** On a phone, the keyboard reduces a screen or sheet to about this size. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 480 };

const CASES = [
  { container: 'form', controls: ['Add location'], field: 'Screen bottom' },
  { container: 'list', controls: [], field: 'Search locations' },
  {
    container: 'sheet',
    controls: ['New event', 'Next: samples', 'Custom sample'],
    field: 'Sample instructions',
  },
];

for (const { container, controls, field } of CASES) {
  test(`a focused field low in a ${container} scrolls above the keyboard`, async ({ openApp }) => {
    const { owner } = await createOrganization();
    await createSite(owner);
    const app = await openApp(owner);
    for (const name of [/^Riverside/, ...controls]) await app.pressControl(name);
    const input = app.page.getByLabel(field, { exact: true });
    await input.click();
    await app.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
    await expect(input).toBeInViewport({ ratio: 1 });
  });
}
