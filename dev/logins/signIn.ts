import { savePinVerifier } from '../../src/commands/session/pinVerifier';
import { getInstallationId, writeStoredSession } from '../../src/commands/session/storedSession';
import type { Account, Session } from '../../src/domain/records';
import { type ApiClient, createApiClient, unwrapReply } from '../../src/services/api/apiClient';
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
  api: ApiClient,
  { displayName, organizationName }: TestLogin,
): Promise<Account> {
  if (organizationName) {
    await unwrapReply(api.POST('/orgs', { body: { name: organizationName } }));
  } else {
    const [invitation] = await unwrapReply(api.GET('/me/invites'));
    if (!invitation) throw new Error(`${displayName} has no invitation.`);
    await unwrapReply(
      api.POST('/me/invites/{invitation_id}/accept', {
        params: { path: { invitation_id: invitation.id } },
      }),
    );
  }
  return unwrapReply(api.PUT('/me/profile', { body: { displayName } }));
}

/** Signs a device in through the real API, with the code from the development inbox. */
export async function signInTestUser(
  services: DeviceServices,
  inboxUrl: string,
  login: TestLogin,
): Promise<Session> {
  const { email } = login;
  const anonymousApi = createApiClient(services.server, () => null);
  await unwrapReply(anonymousApi.POST('/auth/code', { body: { email } }));
  const body = {
    email,
    code: await readLatestCode(inboxUrl, email),
    installationId: await getInstallationId(services),
    deviceName: services.system.deviceName,
  };
  const verified = await unwrapReply(anonymousApi.POST('/auth/verify', { body }));
  const api = createApiClient(services.server, () => verified.token);
  const account = verified.account.orgId ? verified.account : await joinOrganization(api, login);
  await unwrapReply(api.POST('/me/pin', { body: { pin: TEST_PIN } }));
  await savePinVerifier(services, account.id, TEST_PIN);
  const session = { ...verified, account: { ...account, hasPin: true } };
  await writeStoredSession(services, session);
  return session;
}
