import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { buildTemporaryDatabaseUrl, createDatabase } from '../../dev/server/database';
import { runPython } from '../../dev/server/python';
import { signInTestUser } from '../../dev/logins/signIn';
import { MIGRATIONS } from '../../src/database/migrations';
import { listRecords } from '../../src/database/records';
import { getDatabaseFileName } from '../../src/database/userDatabase';
import { createFakeServices } from '../fakes/services';
import { listChainFailures, readAllRecords } from '../support/invariants';
import { AppKilledError, recoverDatabases, scheduleKill } from '../support/killApp';
import { openPhone, type Phone, syncPhones } from '../support/phone';
import { runPostgresTool } from '../support/postgres';
import { startTestServer } from '../support/testServer';

const RELEASES_DIRECTORY = path.join(__dirname, '../fixtures/releases');
/** Fails if it runs twice, and loses every item if it stops halfway. */
const OUTBOX_REWRITE = `
  CREATE TABLE previousOutbox AS SELECT * FROM outbox;
  DELETE FROM outbox;
  INSERT INTO outbox SELECT * FROM previousOutbox;
  DROP TABLE previousOutbox;
  ALTER TABLE outbox ADD COLUMN addedColumn TEXT;`;
const MIGRATION_COUNT = MIGRATIONS.length;

describe.each(readdirSync(RELEASES_DIRECTORY))('data stored by version %s', (version) => {
  const getPath = (fileName: string) => path.join(RELEASES_DIRECTORY, version, fileName);
  let server: Awaited<ReturnType<typeof startTestServer>>;

  beforeEach(async () => {
    const databaseUrl = buildTemporaryDatabaseUrl();
    await createDatabase(databaseUrl);
    const options = ['--single-transaction', '--set', 'ON_ERROR_STOP=1'];
    await runPostgresTool('psql', databaseUrl, ...options, '--file', getPath('server.sql'));
    server = await startTestServer({}, databaseUrl);
  });

  afterEach(() => {
    MIGRATIONS.length = MIGRATION_COUNT;
    return server.stop();
  });

  /** Signs in again, because a stored token would expire. */
  async function loadStoredDevice() {
    const { installationId, ...login } = JSON.parse(readFileSync(getPath('login.json'), 'utf8'));
    const services = createFakeServices(server.addresses.apiUrl);
    await services.secureStore.setItem('installationId', installationId);
    const session = await signInTestUser(services, server.addresses.inboxUrl, login);
    const file = new (await initSqlJs()).Database(readFileSync(getPath('phone.db')));
    services.databases.files.set(getDatabaseFileName(session.account.id), file);
    return { services, session };
  }

  async function expectCompleteSync(phone: Phone) {
    expect(phone.sync.getStatus().pendingCount).toBe(20);
    const freshPhone = await openPhone(
      createFakeServices(server.addresses.apiUrl),
      phone.getSession(),
    );
    await syncPhones(phone, freshPhone);
    expect(await listRecords(freshPhone.database, 'samples')).toHaveLength(15);
    expect(await readAllRecords(freshPhone)).toEqual(await readAllRecords(phone));
    expect(await listChainFailures(freshPhone)).toEqual([]);
  }

  test('the server dump and the phone database migrate, sync and verify', async () => {
    const { services, session } = await loadStoredDevice();
    await expectCompleteSync(await openPhone(services, session));
    const report = await runPython(['manage.py', 'verify_custody'], server.environment);
    expect(report).toContain(': 0 invalid, 0 incomplete.');
  });

  test('case 24: 20 queued items sync and verify after a kill in the middle of a migration', async () => {
    const { services, session } = await loadStoredDevice();
    MIGRATIONS.push(OUTBOX_REWRITE);
    scheduleKill(services, (sql) => sql === 'COMMIT');
    await expect(openPhone(services, session)).rejects.toThrow(AppKilledError);
    recoverDatabases(services);
    await expectCompleteSync(await openPhone(services, session));
  });
});
