import type { Page } from '@playwright/test';

import { collectLocation } from '../support/collection';
import { createTeamWithSeal } from '../support/coolerScreens';
import {
  createCustodyTeam,
  createSealedCooler,
  GOOD_CONDITION,
  receiveAtLab,
  shipByParcel,
  transferCooler,
} from '../support/custody';
import { buildFormHtml } from '../support/custodyForms';
import { closePhones, type Phone, syncPhones } from '../support/phone';
import { METALS_LINE, NITRATE_LINE, VOC_LINE } from '../support/plan';
import { test } from '../support/previewTest';

test.afterEach(closePhones);

async function savePdf(page: Page, phone: Phone, coolerId: string, name: string) {
  await page.setContent(await buildFormHtml(phone, { coolerId }));
  await page.pdf({ path: `screenshots/documents/${name}.pdf`, preferCSSPageSize: true });
}

test('the form of 3 bottles', async ({ page }) => {
  const { tech, receiver, seal } = await createTeamWithSeal({ lines: [VOC_LINE] });
  await savePdf(page, tech, seal.coolerId, 'custody-3-bottles-sealed');
  await shipByParcel(tech, seal);
  await syncPhones(tech, receiver);
  await receiveAtLab(receiver, seal);
  await savePdf(page, receiver, seal.coolerId, 'custody-3-bottles');
});

test('the form of 97 bottles', async ({ page }) => {
  const { tech, courier, receiver, samples, event, locations } = await createCustodyTeam({
    wellCount: 13,
    event: { turnaroundDays: 2 },
    lines: [
      VOC_LINE,
      { ...METALS_LINE, analyses: ['Metals 6020', 'Mercury 7470A'] },
      {
        ...NITRATE_LINE,
        analyses: [
          'Nitrate 300.0',
          'Sulfate 300.0',
          'Chloride 300.0',
          'Fluoride 300.0',
          'Alkalinity SM 2320B',
        ],
      },
      {
        ...VOC_LINE,
        analyses: ['SVOCs 8270E', 'Organochlorine pesticides 8081B'],
        bottleType: '1 L amber glass',
        preservative: '',
        count: 2,
      },
      { ...VOC_LINE, qcType: 'field_duplicate', wellIndexes: [4] },
      { ...VOC_LINE, qcType: 'trip_blank' },
    ],
  });
  for (const locationId of [...locations.slice(1).map(({ id }) => id), null]) {
    samples.push(...(await collectLocation(tech, event.id, locationId)));
  }
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, courier, seal);
  await syncPhones(tech, courier, receiver);
  const rejectedSamples = [{ code: samples[1]!.code, reason: 'headspace' as const }];
  const note = 'Bubble <b>over 6 mm</b> in one vial.';
  await receiveAtLab(receiver, seal, {
    condition: { ...GOOD_CONDITION, temperatureC: 6.4, rejectedSamples, note },
  });
  await syncPhones(receiver);
  await savePdf(page, receiver, seal.coolerId, 'custody-97-bottles');
});
