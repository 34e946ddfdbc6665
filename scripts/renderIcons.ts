/** Renders the app icon, the adaptive icon and the splash image from the brand mark. */
import { chromium } from '@playwright/test';

import config from '../playwright.config';
import { BRAND_GLYPH, buildBrandMarkSvg } from '../src/constants/brandMark';

const IMAGES = {
  icon: buildBrandMarkSvg(0),
  // Android's masks keep only the central 61% of the foreground.
  'adaptive-icon': `<svg viewBox="-22 -22 144 144">${BRAND_GLYPH}</svg>`,
  splash: buildBrandMarkSvg(),
};

async function main(): Promise<void> {
  const browser = await chromium.launch(config.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, svg] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void main();
