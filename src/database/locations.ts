import type { Location } from '../domain/records';
import { compareNames } from '../domain/text';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { listRecords } from './records';

/** Returns the project's locations that are not deleted, in name order. */
export async function listProjectLocations(
  executor: SqlExecutor,
  projectId: string,
): Promise<Location[]> {
  const clauses = "WHERE projectId = ? AND NOT data ->> 'isDeleted'";
  const locations = await listRecords(executor, 'locations', clauses, [projectId]);
  return locations.sort((left, right) => compareNames(left.name, right.name));
}
