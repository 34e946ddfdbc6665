import { isDemoLoaded, loadDemo } from '../../dev/demo/loadDemo';
import * as plans from '../../dev/demo/plans';
import { buildDemoLogin } from '../../dev/logins/demoLogins';
import { listRecords } from '../../src/database/records';
import { getCoolerReport, listOpenReviewKinds } from '../support/custody';
import { signInPhone, syncPhones } from '../support/phone';
import { getSharedServer } from '../support/testServer';

async function signInManager() {
  const manager = await signInPhone(buildDemoLogin('pm'));
  await syncPhones(manager);
  return manager;
}

test('an interrupted load does not count as loaded', async () => {
  jest.spyOn(plans, 'planSoilInvestigation').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(loadDemo(getSharedServer())).rejects.toThrow('Interrupted');
  expect(await isDemoLoaded(getSharedServer().databaseUrl)).toBe(false);
});

describe('after a complete load', () => {
  beforeAll(() => loadDemo(getSharedServer()));

  test('the demo counts as loaded', async () => {
    expect(await isDemoLoaded(getSharedServer().databaseUrl)).toBe(true);
  });

  test('there is a cooler in each state, and every chain is valid', async () => {
    const manager = await signInManager();
    const coolers = await listRecords(manager.database, 'coolers', "ORDER BY data ->> 'name'");
    const statuses = coolers.map((cooler) => cooler.status);
    expect(statuses).toEqual(['received', 'received', 'in_transit', 'sealed', 'open']);
    for (const { id } of coolers) {
      expect((await getCoolerReport(manager, id)).verification.result).toBe('valid');
    }
  });

  test('the rejected vial is the only review item', async () => {
    expect(await listOpenReviewKinds(await signInManager())).toEqual(['receipt_exception']);
  });

  test('no custody event lies in the future', async () => {
    const events = await listRecords((await signInManager()).database, 'custodyEvents');
    const latestMs = Math.max(...events.map((event) => Date.parse(event.deviceTime)));
    expect(latestMs).toBeLessThan(Date.now());
  });
});
