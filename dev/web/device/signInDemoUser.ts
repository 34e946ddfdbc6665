import { createPrinter } from '../../../src/commands/printing/createPrinter';
import { createAccountApi } from '../../../src/commands/session/accountApi';
import { readStoredSession } from '../../../src/commands/session/storedSession';
import { openWorkspace } from '../../../src/commands/Workspace';
import { getDatabaseFileName } from '../../../src/database/userDatabase';
import type { Session } from '../../../src/domain/records';
import type { Role } from '../../../src/domain/roles';
import type { DeviceServices } from '../../../src/services/DeviceServices';
import { PRINTER_VALUES } from '../../../test/support/printer';
import { buildDemoLogin } from '../../logins/demoLogins';
import { signInTestUser } from '../../logins/signIn';
import { INBOX_URL } from '../addresses';

function isSessionRefused(services: DeviceServices, session: Session): Promise<boolean> {
  return createAccountApi(services, session)
    .GET('/me')
    .then(
      ({ response }) => response.status === 401,
      () => false,
    );
}

/** Signs in and saves a printer, unless the device has a session that the server accepts. */
export async function signInDemoUser(services: DeviceServices, role: Role): Promise<void> {
  const oldSession = await readStoredSession(services);
  if (oldSession && !(await isSessionRefused(services, oldSession))) return;
  const session = await signInTestUser(services, INBOX_URL, buildDemoLogin(role));
  if (oldSession?.account.id === session.account.id) return;
  // The same address under another id means that the demo was loaded into a new database.
  if (oldSession?.account.email === session.account.email) {
    await services.databases.deleteDatabase(getDatabaseFileName(oldSession.account.id));
  }
  const workspace = await openWorkspace(services, session);
  await createPrinter(workspace, PRINTER_VALUES);
  await workspace.close();
}
