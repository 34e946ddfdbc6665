import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { listRecords } from '../../src/database/records';
import { createCustodyTeam, createSealedCooler, listOpenReviewKinds } from '../support/custody';
import { listChainFailures } from '../support/invariants';
import { createOrganization } from '../support/organization';
import { type Phone, syncPhones } from '../support/phone';
import { PROJECT_VALUES } from '../support/plan';
import { queryServer } from '../support/postgres';
import { waitUntil } from '../support/waitUntil';
import { type Deployment, startDeployment } from './deployment';

let deployment: Deployment;

beforeAll(async () => {
  deployment = await startDeployment();
});
afterAll(() => deployment.stop());

function pushProject({ api }: Phone) {
  const data = { ...PROJECT_VALUES, id: randomUUID() };
  const payload = { action: 'createProject', schemaVersion: 1, data } as const;
  const items = [{ id: randomUUID(), table: 'projects', payload }];
  return api.POST('/sync/push', { body: { deviceTime: new Date().toISOString(), items } });
}

function pullFirstPage({ api }: Phone) {
  return api.GET('/sync/pull', { params: { query: { databaseId: randomUUID() } } });
}

/** Kills the servers while the push of `phone` waits for its row in `lockedTable`. */
async function killDuringPush(phone: Phone, lockedTable: string) {
  const databaseUrl = deployment.environment.DATABASE_URL;
  const session = spawn('psql', ['--no-psqlrc', '--quiet', databaseUrl]);
  try {
    session.stdin.write(`BEGIN; SELECT 1 FROM ${lockedTable} FOR UPDATE;\n`);
    await once(session.stdout, 'data');
    const pendingSync = phone.sync.syncNow();
    const waitingSql =
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    await waitUntil(async () => (await queryServer(databaseUrl, waitingSql)).length > 0);
    await deployment.killServers();
    await pendingSync;
  } finally {
    session.stdin.end();
  }
  await deployment.startServers();
}

test('150 simultaneous requests to two server processes all succeed', async () => {
  const { owner, addMember } = await createOrganization();
  const manager = await addMember('pm');
  deployment.routeToSecondServer(manager);
  const replies = await Promise.all(
    Array.from({ length: 150 }, (_, index) =>
      (index % 3 === 0 ? pushProject : pullFirstPage)(index % 2 === 0 ? owner : manager),
    ),
  );
  expect(new Set(replies.map(({ response }) => response.status))).toEqual(new Set([200]));
  await syncPhones(owner);
  const projects = await listRecords(owner.database, 'projects');
  expect(new Set(projects.map((project) => project.shortCode)).size).toBe(50);
});

test.each([
  ['before its commit', 'changes_revisioncounter'],
  ['between its commit and the rules', 'sync_rulecursor'],
])('a server killed in a push, %s, loses and doubles nothing', async (_, lockedTable) => {
  const { owner, tech, samples } = await createCustodyTeam({ wellCount: 1 });
  await createSealedCooler(tech, samples);
  await killDuringPush(tech, lockedTable);
  expect(tech.sync.getStatus()).toMatchObject({ pendingCount: 4, errorCode: 'unreachable' });
  await syncPhones(tech, owner);
  expect(await listRecords(owner.database, 'samples')).toHaveLength(samples.length);
  expect(await listRecords(owner.database, 'custodyEvents')).toHaveLength(2 * samples.length + 1);
  expect(await listRecords(owner.database, 'coolers')).toMatchObject([{ status: 'sealed' }]);
  expect(await listChainFailures(owner)).toEqual([]);
  expect(await listOpenReviewKinds(owner)).toEqual([]);
});
