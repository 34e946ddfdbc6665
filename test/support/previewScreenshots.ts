import { expect, type Page } from '@playwright/test';

import { emulateTextScale } from './previewTextScale';

interface Layout {
  width: number;
  height: number;
  textScale: number;
}

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const DEFAULT_LAYOUT = { ...DEFAULT_VIEWPORT, textScale: 1 };
// The tallest layout is last, because it clamps scroll offsets.
const LAYOUTS = [
  DEFAULT_LAYOUT,
  { ...DEFAULT_VIEWPORT, textScale: 1.5 },
  { width: 360, height: 640, textScale: 1 },
  { width: 768, height: 1024, textScale: 1 },
];

function getOutputDirectory({ width, height, textScale }: Layout) {
  return `screenshots/${width}x${height}${textScale === 1 ? '' : `-text-${textScale}`}`;
}

async function applyLayout(page: Page, { width, height, textScale }: Layout) {
  await page.setViewportSize({ width, height });
  await page.evaluate(emulateTextScale, textScale);
  // `onLayout` fires in the first frame, and the state that it sets is rendered by the third.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });
}

/** Writes `<name>.png` for every layout. Unless `isLoading`, it waits until no skeleton shows. */
export async function saveScreenshots(page: Page, name: string, { isLoading = false } = {}) {
  const skeleton = page.getByRole('progressbar', { name: /^Loading/ }).first();
  await expect(skeleton).toBeVisible({ visible: isLoading });
  for (const layout of LAYOUTS) {
    await applyLayout(page, layout);
    const path = `${getOutputDirectory(layout)}/${name}.png`;
    await page.screenshot({ path, animations: 'disabled' });
  }
  await applyLayout(page, DEFAULT_LAYOUT);
}
