import { hasSentInvitationSetting } from '../../database/organization';
import type { Schemas } from '../../domain/records';
import { type ApiClient, unwrapReply } from '../../services/api/apiClient';
import type { Workspace } from '../Workspace';

export type MemberRole = Required<Schemas['MemberRoleRequest']>;

function buildParams<Ids extends object>(
  workspace: Workspace,
  ids: Ids,
): { path: Ids & { org_id: string } } {
  return { path: { ...ids, org_id: workspace.getSession().account.orgId! } };
}

export function fetchTeam(api: ApiClient, orgId: string): Promise<Schemas['Team']> {
  return unwrapReply(api.GET('/orgs/{org_id}/team', { params: { path: { org_id: orgId } } }));
}

/** A repeat for the same `email` sends the invitation again. */
export async function inviteUser(
  workspace: Workspace,
  { email, role, labId }: Schemas['InviteRequest'],
): Promise<void> {
  const options = { params: buildParams(workspace, {}), body: { email, role, labId } };
  await unwrapReply(workspace.api.POST('/orgs/{org_id}/invites', options));
  await hasSentInvitationSetting.writeValue(workspace.database, true);
  await workspace.sync.reportWrite();
}

export async function withdrawInvitation(
  workspace: Workspace,
  invitationId: string,
): Promise<void> {
  const params = buildParams(workspace, { invitation_id: invitationId });
  await unwrapReply(workspace.api.DELETE('/orgs/{org_id}/invites/{invitation_id}', { params }));
}

export async function changeMemberRole(
  workspace: Workspace,
  userId: string,
  body: MemberRole,
): Promise<void> {
  const params = buildParams(workspace, { user_id: userId });
  await unwrapReply(workspace.api.PUT('/orgs/{org_id}/members/{user_id}/role', { params, body }));
}

export async function setMemberActive(
  workspace: Workspace,
  userId: string,
  active: boolean,
): Promise<void> {
  const options = { params: buildParams(workspace, { user_id: userId }), body: { active } };
  await unwrapReply(workspace.api.PUT('/orgs/{org_id}/members/{user_id}/status', options));
}

export async function revokeDevice(workspace: Workspace, deviceId: string): Promise<void> {
  const params = buildParams(workspace, { device_id: deviceId });
  await unwrapReply(workspace.api.POST('/orgs/{org_id}/devices/{device_id}/revoke', { params }));
}

export async function closeOrganization(workspace: Workspace): Promise<void> {
  await unwrapReply(workspace.api.DELETE('/orgs/{org_id}', { params: buildParams(workspace, {}) }));
}
