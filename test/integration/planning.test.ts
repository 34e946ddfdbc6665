import { listPlannedSamples } from '../../src/database/events';
import { listRecords } from '../../src/database/records';
import { createOrganization } from '../support/organization';
import { createPlan } from '../support/plan';

test('a published plan reaches its technician', async () => {
  const { owner, addMember } = await createOrganization();
  const tech = await addMember('tech');
  const { event } = await createPlan(owner, [tech]);
  expect(await listPlannedSamples(tech.database, event.id)).toHaveLength(9);
  expect(await listRecords(tech.database, 'analyses')).toHaveLength(49);
});
