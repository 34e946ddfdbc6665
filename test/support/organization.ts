import { randomUUID } from 'node:crypto';

import { createLab } from '../../src/commands/team/createLab';
import type { Role } from '../../src/domain/roles';
import { unwrapReply } from '../../src/services/api/apiClient';
import { signInPhone, syncPhones } from './phone';
import { getSharedServer } from './testServer';

const DEFAULT_NAMES = {
  owner: 'Maya Chen',
  pm: 'Priya Nair',
  tech: 'Ana Reyes',
  courier: 'Sam Ito',
  lab: 'Jo Okafor',
};

export function buildEmail(displayName: string) {
  return `${displayName.replace(/\W.*/, '').toLowerCase()}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an organization with its owner and one lab, through the real API. */
export async function createOrganization(server = getSharedServer()) {
  const ownerLogin = {
    email: buildEmail(DEFAULT_NAMES.owner),
    displayName: DEFAULT_NAMES.owner,
    organizationName: 'Northshore Environmental',
  };
  const owner = await signInPhone(ownerLogin, server);
  const lab = await createLab(owner, {
    name: 'Lakeshore Analytical',
    contactEmail: buildEmail('receiving'),
  });
  await syncPhones(owner);

  const memberCounts = { owner: 1, pm: 0, tech: 0, courier: 0, lab: 0 };

  /** Two members cannot share a name. */
  function buildDefaultName(role: Role) {
    const number = ++memberCounts[role];
    return number > 1 ? `${DEFAULT_NAMES[role]} ${number}` : DEFAULT_NAMES[role];
  }

  /** Invites a user and signs them in. Only the new phone and the owner's have synced since. */
  async function addMember(role: Role, displayName = buildDefaultName(role), labId = lab.id) {
    const email = buildEmail(displayName);
    const path = { org_id: owner.getSession().account.orgId! };
    await unwrapReply(
      owner.api.POST('/orgs/{org_id}/invites', {
        params: { path },
        body: { email, role, labId: role === 'lab' ? labId : null },
      }),
    );
    const phone = await signInPhone({ email, displayName }, server);
    await syncPhones(phone, owner);
    return phone;
  }

  return { owner, lab, addMember };
}
