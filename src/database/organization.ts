import type { Lab } from '../domain/records';
import { compareNames } from '../domain/text';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { findRecord, listRecords } from './records';
import { defineSetting } from './settings';

interface OrganizationSummary {
  name: string;
  /** True while the phone knows of no project and no second user. */
  isEmpty: boolean;
}

export async function listLabs(executor: SqlExecutor): Promise<Lab[]> {
  const labs = await listRecords(executor, 'labs');
  return labs.sort((left, right) => compareNames(left.name, right.name));
}

export function findLab(executor: SqlExecutor, labId: string | null): Promise<Lab | null> {
  return findRecord(executor, 'labs', labId);
}

export async function findOrganizationSummary(
  executor: SqlExecutor,
): Promise<OrganizationSummary | null> {
  const [row] = await executor.queryRows<{ name: string; isEmpty: number }>(
    `SELECT data ->> 'name' AS name,
            (SELECT count(*) FROM users) = 1 AND NOT EXISTS (SELECT 1 FROM projects) AS isEmpty
     FROM organizations`,
  );
  return row ? { name: row.name, isEmpty: row.isEmpty === 1 } : null;
}

/** Invitations are not pulled, so the setup checklist reads this instead. */
export const hasSentInvitationSetting = defineSetting<boolean>('hasSentInvitation');
