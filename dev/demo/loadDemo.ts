import { randomUUID } from 'node:crypto';

import { closePhones } from '../../test/support/phone';
import type { ServerAddresses } from '../../test/support/testServer';
import { DEMO_DOMAIN } from '../logins/demoLogins';
import { runPython } from '../server/python';
import { createDemoData } from './createDemoData';

/** Calls `functionName` of demo_accounts.py, and returns its standard output. */
function callPython(
  databaseUrl: string,
  functionName: string,
  ...values: string[]
): Promise<string> {
  const script = `import demo_accounts; demo_accounts.${functionName}(*${JSON.stringify(values)})`;
  return runPython(['manage.py', 'shell', '--no-imports', '--command', script], {
    DATABASE_URL: databaseUrl,
    PYTHONPATH: __dirname,
  });
}

export async function isDemoLoaded(databaseUrl: string): Promise<boolean> {
  return Number(await callPython(databaseUrl, 'print_user_count', DEMO_DOMAIN)) > 0;
}

/**
 * The users get their demo addresses in one last statement. An interrupted load therefore leaves
 * an organization that no test login reaches, and the next load starts again.
 */
export async function loadDemo(server: ServerAddresses): Promise<void> {
  const stagingDomain = `${randomUUID()}.example`;
  await createDemoData(server, stagingDomain);
  await closePhones();
  await callPython(server.databaseUrl, 'change_domain', stagingDomain, DEMO_DOMAIN);
}
