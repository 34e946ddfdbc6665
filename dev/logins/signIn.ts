import { sendCode, verifyCode } from '../../src/commands/session/emailCodes';
import {
  acceptInvitation,
  createOrganization,
  fetchJoinOptions,
  updateDisplayName,
} from '../../src/commands/session/membership';
import { confirmPin } from '../../src/commands/session/pins';
import { writeStoredSession } from '../../src/commands/session/storedSession';
import type { Account, Session } from '../../src/domain/records';
import type { DeviceServices } from '../../src/services/DeviceServices';
import { readLatestCode } from './inboxClient';

export const TEST_PIN = '1234';

export interface TestLogin {
  email: string;
  displayName: string;
  /** A new user creates this organization. Without it they accept their latest invitation. */
  organizationName?: string;
}

async function joinOrganization(
  services: DeviceServices,
  session: Session,
  { displayName, organizationName }: TestLogin,
): Promise<Account> {
  if (session.account.orgId) return session.account;
  if (organizationName) {
    await createOrganization(services, session, organizationName);
  } else {
    const [invitation] = (await fetchJoinOptions(services, session)).invitations;
    if (!invitation) throw new Error(`${displayName} has no invitation.`);
    await acceptInvitation(services, session, invitation.id);
  }
  return updateDisplayName(services, session, displayName);
}

/** Signs a device in through the real API, with the code from the development inbox. */
export async function signInTestUser(
  services: DeviceServices,
  inboxUrl: string,
  login: TestLogin,
): Promise<Session> {
  const { email } = login;
  await sendCode(services, email);
  const verified = await verifyCode(services, email, await readLatestCode(inboxUrl, email));
  const account = await joinOrganization(services, verified, login);
  await confirmPin(services, verified, TEST_PIN);
  const session = { ...verified, account: { ...account, hasPin: true } };
  await writeStoredSession(services, session);
  return session;
}
