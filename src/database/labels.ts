import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { IN_JSON_ARRAY } from './records';

/** Returns `labelPrintCount` by sample code or seal code. A code without a print is absent. */
export async function countPrintsByCode(
  executor: SqlExecutor,
  codes: readonly string[],
): Promise<Record<string, number>> {
  const rows = await executor.queryRows<{ code: string; printCount: number }>(
    `SELECT code, count(*) AS printCount FROM labelPrints WHERE code ${IN_JSON_ARRAY} GROUP BY code`,
    [JSON.stringify(codes)],
  );
  return Object.fromEntries(rows.map((row) => [row.code, row.printCount]));
}
