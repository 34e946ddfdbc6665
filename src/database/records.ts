import { AppError } from '../domain/AppError';
import type { RecordOf, RowsByTable, TableName } from '../domain/records';
import type { SqlExecutor, SqlValue } from '../services/sqlite/SqlDatabase';

/** Matches any element of one parameter that holds a JSON array. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** `clauses` is the SQL after the table name, such as `WHERE eventId = ? ORDER BY code`. */
export async function listRecords<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<RecordOf<Table>[]> {
  const sql = `SELECT ${table}.data FROM ${table} ${clauses}`;
  const rows = await executor.queryRows<{ data: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.data) as RecordOf<Table>);
}

/** Returns the records whose indexed `column` holds one of `values`. */
export function listRecordsByKey<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  column: keyof RecordOf<Table> & string,
  values: readonly (string | null)[],
): Promise<RecordOf<Table>[]> {
  return listRecords(executor, table, `WHERE ${column} ${IN_JSON_ARRAY}`, [JSON.stringify(values)]);
}

export async function findRecord<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  id: string | null,
): Promise<RecordOf<Table> | null> {
  return (await listRecords(executor, table, 'WHERE id = ?', [id]))[0] ?? null;
}

export async function getRecord<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  id: string,
): Promise<RecordOf<Table>> {
  const record = await findRecord(executor, table, id);
  if (record === null) throw new AppError('not_found', `Table ${table} has no row with id ${id}.`);
  return record;
}

// A held custody event keeps its content, so a changed server cannot rewrite a phone's evidence.
const CUSTODY_EVENT_MERGE = `CASE WHEN data ->> 'isRedacted' THEN excluded.data
  ELSE json_set(data, '$.syncedAt', excluded.data ->> 'syncedAt') END`;

export function upsertRecords(
  executor: SqlExecutor,
  table: TableName,
  records: readonly { id: string }[],
): Promise<void> {
  return executor.runStatement(
    `INSERT INTO ${table} (id, data) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = ${table === 'custodyEvents' ? CUSTODY_EVENT_MERGE : 'excluded.data'}`,
    [JSON.stringify(records)],
  );
}

export function deleteRecords(
  executor: SqlExecutor,
  table: TableName,
  ids: string[],
): Promise<void> {
  return executor.runStatement(`DELETE FROM ${table} WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
}

export function listTableEntries(rows: RowsByTable): [TableName, { id: string }[]][] {
  return Object.entries(rows) as [TableName, { id: string }[]][];
}
