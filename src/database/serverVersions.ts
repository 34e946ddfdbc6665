import type { TableName } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { IN_JSON_ARRAY, upsertRecords } from './records';

/** Call it before the outbox item `itemId` overwrites the records with `ids`. */
export function retainServerVersions(
  executor: SqlExecutor,
  table: TableName,
  ids: string[],
  itemId: string,
): Promise<void> {
  return executor.runStatement(
    `INSERT INTO serverVersions (tableName, id, data, lastItemId)
     SELECT ?, ids.value, (SELECT data FROM ${table} WHERE ${table}.id = ids.value), ?
     FROM json_each(?) AS ids WHERE true
     ON CONFLICT DO UPDATE SET lastItemId = excluded.lastItemId`,
    [table, itemId, JSON.stringify(ids)],
  );
}

/** Returns the ids in `table` that pending items wrote, which a pull must not overwrite. */
export async function listPendingRecordIds(
  executor: SqlExecutor,
  table: TableName,
): Promise<Set<string>> {
  const rows = await executor.queryRows<{ id: string }>(
    'SELECT id FROM serverVersions WHERE tableName = ?',
    [table],
  );
  return new Set(rows.map((row) => row.id));
}

export function updateServerVersion(
  executor: SqlExecutor,
  table: TableName,
  id: string,
  record: object,
): Promise<void> {
  return executor.runStatement(
    'UPDATE serverVersions SET data = ? WHERE tableName = ? AND id = ?',
    [JSON.stringify(record), table, id],
  );
}

/** Undoes the edits of a refused item. The records that it created stay on the phone. */
export async function restoreServerVersions(executor: SqlExecutor, itemId: string): Promise<void> {
  const versions = await executor.queryRows<{ tableName: TableName; data: string }>(
    'SELECT tableName, data FROM serverVersions WHERE lastItemId = ? AND data IS NOT NULL',
    [itemId],
  );
  for (const { tableName, data } of versions) {
    await upsertRecords(executor, tableName, [JSON.parse(data)]);
  }
}

export function deleteServerVersions(executor: SqlExecutor, itemIds: string[]): Promise<void> {
  return executor.runStatement(`DELETE FROM serverVersions WHERE lastItemId ${IN_JSON_ARRAY}`, [
    JSON.stringify(itemIds),
  ]);
}
