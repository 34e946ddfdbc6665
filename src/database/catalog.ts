import type { Analysis } from '../domain/records';
import { compareNames } from '../domain/text';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { listRecords } from './records';

/** Returns the entries that are not deleted: water, soil, other, then air, each in name order. */
export async function listCatalog(executor: SqlExecutor): Promise<Analysis[]> {
  const analyses = await listRecords(executor, 'analyses', "WHERE NOT data ->> 'isDeleted'");
  return analyses.sort(
    (left, right) => compareNames(right.matrix, left.matrix) || compareNames(left.name, right.name),
  );
}
