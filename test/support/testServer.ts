import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startApiServer } from '../../dev/server/apiServer';
import {
  buildTemporaryDatabaseUrl,
  createDatabase,
  dropDatabase,
  migrateDatabase,
} from '../../dev/server/database';
import { startInbox } from '../../dev/server/inbox';
import { type Environment, stopProcess } from '../../dev/server/python';

export interface ServerAddresses {
  apiUrl: string;
  inboxUrl: string;
  databaseUrl: string;
}

/** Starts the real server with a database, an inbox and a media directory of its own. */
export async function startTestServer(
  extraEnvironment: Environment = {},
  databaseUrl = buildTemporaryDatabaseUrl(),
) {
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  const inbox = await startInbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'vialtrail-media-'));
  const environment = {
    DJANGO_SETTINGS_MODULE: 'config.settings.test',
    DATABASE_URL: databaseUrl,
    EMAIL_URL: inbox.smtpUrl,
    MEDIA_ROOT: mediaDirectory,
    ...extraEnvironment,
  };
  const apiServer = await startApiServer({ environment });
  const addresses: ServerAddresses = {
    apiUrl: apiServer.url,
    inboxUrl: inbox.httpUrl,
    databaseUrl,
  };
  return {
    addresses,
    environment,
    process: apiServer.process,
    async stop() {
      await stopProcess(apiServer.process);
      inbox.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

/** Worker processes inherit the addresses through the environment. */
export function shareServer(addresses: ServerAddresses) {
  process.env.VIALTRAIL_TEST_SERVER = JSON.stringify(addresses);
}

/** Returns the server of this test run. Tests isolate themselves by organization. */
export function getSharedServer(): ServerAddresses {
  const addresses = process.env.VIALTRAIL_TEST_SERVER;
  if (!addresses) throw new Error('Only tests under test/ have a server.');
  return JSON.parse(addresses);
}
