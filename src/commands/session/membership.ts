import { getErrorCode } from '../../domain/AppError';
import type { Account, Schemas, Session } from '../../domain/records';
import { type ApiClient, unwrapReply } from '../../services/api/apiClient';
import type { DeviceServices } from '../../services/DeviceServices';
import { createAccountApi } from './accountApi';

export interface JoinOptions {
  account: Schemas['CurrentAccount'];
  invitations: Schemas['ReceivedInvitation'][];
}

export async function fetchJoinOptions(
  services: DeviceServices,
  session: Session,
): Promise<JoinOptions> {
  const api = createAccountApi(services, session);
  const [account, invitations] = await Promise.all([
    unwrapReply(api.GET('/me')),
    unwrapReply(api.GET('/me/invites')),
  ]);
  return { account, invitations };
}

/** `already_member` means that an earlier request succeeded and its reply was lost. */
function recoverMembership(api: ApiClient, error: unknown): Promise<Account> {
  if (getErrorCode(error) !== 'already_member') throw error;
  return unwrapReply(api.GET('/me'));
}

export function createOrganization(
  services: DeviceServices,
  session: Session,
  name: string,
): Promise<Account> {
  const api = createAccountApi(services, session);
  const reply = api.POST('/orgs', { body: { name } });
  return unwrapReply(reply).catch((error: unknown) => recoverMembership(api, error));
}

export function acceptInvitation(
  services: DeviceServices,
  session: Session,
  invitationId: string,
): Promise<Account> {
  const api = createAccountApi(services, session);
  const params = { path: { invitation_id: invitationId } };
  const reply = api.POST('/me/invites/{invitation_id}/accept', { params });
  return unwrapReply(reply).catch((error: unknown) => recoverMembership(api, error));
}

export function updateDisplayName(
  services: DeviceServices,
  session: Session,
  displayName: string,
): Promise<Account> {
  const api = createAccountApi(services, session);
  return unwrapReply(api.PUT('/me/profile', { body: { displayName } }));
}
