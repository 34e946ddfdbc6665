import type { Analysis } from '../domain/records';
import { compareNames } from '../domain/text';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { listRecords } from './records';

const MATRIX_RANKS = { water: 0, soil: 1, other: 2, air: 3 };

/** Returns the entries that are not deleted, ordered by matrix, then name. */
export async function listCatalog(executor: SqlExecutor): Promise<Analysis[]> {
  const analyses = await listRecords(executor, 'analyses', "WHERE NOT data ->> 'isDeleted'");
  return analyses.sort(
    (left, right) =>
      MATRIX_RANKS[left.matrix] - MATRIX_RANKS[right.matrix] || compareNames(left.name, right.name),
  );
}
