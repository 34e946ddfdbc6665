import { findRecord } from '../../database/records';
import { pickChangedFields } from '../../domain/changedFields';
import type { Session } from '../../domain/records';
import { unwrapReply } from '../../services/api/apiClient';
import type { Workspace } from '../Workspace';

const REFRESH_AGE_MS = 24 * 3_600_000;

/** Returns the session with a new token or with the pulled name, role and lab; null if it is current. */
export async function renewSession(workspace: Workspace): Promise<Session | null> {
  const { api, database, services } = workspace;
  const session = workspace.getSession();
  // The absolute value keeps a clock that was set back from postponing the refresh.
  const ageMs = Math.abs(services.clock.getTime().getTime() - Date.parse(session.issuedAt));
  if (ageMs > REFRESH_AGE_MS) return unwrapReply(api.POST('/auth/refresh'));

  const user = await findRecord(database, 'users', session.account.id);
  if (user === null) return null;
  const { displayName, role, labId } = user;
  const changes = pickChangedFields(session.account, { displayName, role, labId });
  if (Object.keys(changes).length === 0) return null;
  return { ...session, account: { ...session.account, ...changes } };
}
