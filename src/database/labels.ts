import type { PrintableLabel } from '../domain/labels/content';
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

/** Omits each label that was printed after its `printCount` was read, as in a repeated tap. */
export async function excludeStaleLabels(
  executor: SqlExecutor,
  labels: readonly PrintableLabel[],
): Promise<PrintableLabel[]> {
  const codes = labels.map((label) => label.code);
  const printCounts = await countPrintsByCode(executor, codes);
  return labels.filter((label) => (printCounts[label.code] ?? 0) <= label.printCount);
}
