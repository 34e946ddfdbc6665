import { expect } from '@playwright/test';

import { createOrganization } from '../support/organization';
import { createPlan } from '../support/plan';
import { test } from '../support/previewTest';

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`case 14: an event dated 2027-03-14 shows March 14 in ${timezoneId}`, async ({
    openApp,
  }) => {
    const { owner } = await createOrganization();
    await createPlan(owner, [], { wellCount: 1, event: { date: '2027-03-14' } });
    const app = await openApp(owner, timezoneId);
    await app.pressControl(/^Riverside/);
    await expect(app.findControl(/^Q1 groundwater/)).toContainText('Mar 14, 2027');
    await app.pressControl(/^Q1 groundwater/);
    await app.pressControl('Edit event');
    await expect(app.findControl('Date')).toHaveText('Sun, Mar 14, 2027');
  });
}
