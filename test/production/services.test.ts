import { findCode, listMessages } from '../../dev/logins/inboxClient';
import { TEST_PIN } from '../../dev/logins/signIn';
import { createProject } from '../../src/commands/projects/createProject';
import { sendCode } from '../../src/commands/session/emailCodes';
import { changePin } from '../../src/commands/session/pins';
import { findRecord, getRecord } from '../../src/database/records';
import { getErrorCode } from '../../src/domain/AppError';
import { createCustodyTeam, createSealedCooler } from '../support/custody';
import { buildEmail, createOrganization } from '../support/organization';
import { syncPhones } from '../support/phone';
import { PROJECT_VALUES } from '../support/plan';
import { getSharedServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { type Deployment, POOL_SIZE, startDeployment } from './deployment';
import type { ServiceState } from './tcpProxy';

const RECOVERY_TIMEOUT_MS = 90_000;

let deployment: Deployment;

beforeAll(async () => {
  deployment = await startDeployment();
  deployment.startCelery();
});
afterEach(() => [deployment.redis, deployment.smtp].forEach((service) => service.setState('up')));
afterAll(() => deployment.stop());

function waitForLog(text: string) {
  return waitUntil(async () => (await deployment.readLog()).includes(text), RECOVERY_TIMEOUT_MS);
}

/** Checks that a seal syncs to the lab, and returns a function that lists the lab's emails. */
async function sealDuringOutage(service: 'redis' | 'smtp', state: ServiceState) {
  const { tech, receiver, samples, lab } = await createCustodyTeam({ wellCount: 1 });
  await waitForLog(' ready.');
  deployment[service].setState(state);
  const { coolerId, sealCode } = await createSealedCooler(tech, samples);
  await syncPhones(tech, receiver);
  expect(await getRecord(receiver.database, 'coolers', coolerId)).toMatchObject({ sealCode });
  return () => listMessages(getSharedServer().inboxUrl, lab.contactEmail);
}

test('a push to one server process reaches a socket on the other', async () => {
  const { owner, addMember } = await createOrganization();
  const manager = await addMember('pm');
  const handleChange = jest.fn();
  manager.sync.watchServerChanges(handleChange);
  manager.sync.start();
  await waitUntil(() => handleChange.mock.calls.length > 0);
  await syncPhones(manager);
  deployment.routeToSecondServer(owner);
  const { id } = await createProject(owner, PROJECT_VALUES);
  await syncPhones(owner);
  await waitUntil(() => findRecord(manager.database, 'projects', id));
  expect(handleChange.mock.calls.length).toBeGreaterThan(1);
});

test('with SMTP down, sync goes on and the lab notice arrives later', async () => {
  const listNotices = await sealDuringOutage('smtp', 'down');
  await waitForLog('Sending failed for notice_id');
  deployment.smtp.setState('up');
  await waitUntil(async () => (await listNotices()).length > 0, RECOVERY_TIMEOUT_MS);
  expect(await listNotices()).toHaveLength(1);
});

test.each(['down', 'silent'] as const)(
  'with Redis %s, sync goes on and the lab notice arrives later',
  async (state) => {
    const listNotices = await sealDuringOutage('redis', state);
    expect(await listNotices()).toEqual([]);
    deployment.redis.setState('up');
    await waitUntil(async () => (await listNotices()).length > 0, RECOVERY_TIMEOUT_MS);
    expect(await listNotices()).toHaveLength(1);
  },
);

test('sign-ins that wait for a silent SMTP server do not hold up sync', async () => {
  const { owner } = await createOrganization();
  deployment.smtp.setState('silent');
  const errorCodes: (string | null)[] = [];
  const signIns = Array.from({ length: POOL_SIZE }, () =>
    sendCode(owner.services, buildEmail('User')).catch((error) =>
      errorCodes.push(getErrorCode(error)),
    ),
  );
  await waitUntil(() => deployment.smtp.getConnectionCount() === POOL_SIZE);
  await syncPhones(owner);
  expect(errorCodes).toEqual([]);
  deployment.smtp.setState('down');
  await Promise.all(signIns);
  expect(new Set(errorCodes)).toEqual(new Set(['mail_unavailable']));
});

test('the logs hold no token, code or PIN', async () => {
  const newPin = '0739';
  const { owner } = await createOrganization();
  owner.sync.start();
  await changePin(owner.services, owner.getSession(), { currentPin: TEST_PIN, newPin });
  await waitForLog('WebSocket /changes');
  await waitForLog('PUT /me/pin');
  const codes = (await listMessages(getSharedServer().inboxUrl)).flatMap(
    (message) => findCode(message) ?? [],
  );
  // Every token starts with the same header.
  const [tokenHeader] = owner.getSession().token.split('.');
  // A UUID stays one word, so none of its groups equals a PIN by chance.
  const words = new Set((await deployment.readLog()).split(/[^\w-]+/));
  expect([tokenHeader!, newPin, ...codes].filter((secret) => words.has(secret))).toEqual([]);
});
