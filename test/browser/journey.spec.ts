import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

import { test } from '../support/previewTest';
import { runJourney } from './journey/runJourney';

const WELLS = [
  { name: 'MW-1', lat: 44.76312, lon: -85.62063 },
  { name: 'MW-2', lat: 44.76355, lon: -85.61984 },
  { name: 'MW-3', lat: 44.76271, lon: -85.61942 },
];

test('a cooler goes from an empty organization to a PDF that says "hash chain valid"', async ({
  openApp,
}) => {
  test.setTimeout(900_000);
  const { bottleCodes, pdf } = await runJourney(openApp, WELLS);

  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  expect(text).toContain('hash chain valid');
  expect(text).not.toMatch(/custody gap/i);
  expect(bottleCodes).toHaveLength(9);
  for (const expectedText of [...bottleCodes, 'Ana Reyes', 'Sam Ito', 'Jo Okafor']) {
    expect(text).toContain(expectedText);
  }
});
