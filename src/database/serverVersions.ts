import { groupBy } from '../domain/collections';
import type { TableName } from '../domain/records';
import type { SqlExecutor, SqlValue } from '../services/sqlite/SqlDatabase';
import { deleteRecords, IN_JSON_ARRAY, upsertRecords } from './records';

interface ServerVersion {
  tableName: TableName;
  id: string;
  data: string;
}

/** The `data` of a record that a pull has removed. */
const TOMBSTONE = 'null';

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

/** Returns the ids in `table` that unsettled items wrote, which a pull must not overwrite. */
export async function listUnsettledRecordIds(
  executor: SqlExecutor,
  table: TableName,
): Promise<Set<string>> {
  const rows = await executor.queryRows<{ id: string }>(
    'SELECT id FROM serverVersions WHERE tableName = ?',
    [table],
  );
  return new Set(rows.map((row) => row.id));
}

export function updateServerVersions(
  executor: SqlExecutor,
  table: TableName,
  records: { id: string }[],
): Promise<void> {
  // Each record has a row, so the statement only updates. UPDATE FROM would scan for each row.
  return executor.runStatement(
    `INSERT INTO serverVersions (tableName, id, data, lastItemId)
     SELECT ?, value ->> 'id', value, '' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET data = excluded.data`,
    [table, JSON.stringify(records)],
  );
}

export function markServerVersionsRemoved(
  executor: SqlExecutor,
  table: TableName,
  ids: string[],
): Promise<void> {
  return executor.runStatement(
    `UPDATE serverVersions SET data = ? WHERE tableName = ? AND id ${IN_JSON_ARRAY}`,
    [TOMBSTONE, table, JSON.stringify(ids)],
  );
}

/** Replaces the phone's records with the matching versions. A record without one stays. */
async function applyServerVersions(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  const versions = await executor.queryRows<ServerVersion>(
    `SELECT tableName, id, data FROM serverVersions WHERE ${condition} AND data IS NOT NULL`,
    parameters,
  );
  for (const [table, group] of groupBy(versions, (version) => version.tableName)) {
    const records = group.flatMap(({ data }) => (data === TOMBSTONE ? [] : JSON.parse(data)));
    const removedIds = group.flatMap(({ id, data }) => (data === TOMBSTONE ? id : []));
    await upsertRecords(executor, table, records);
    await deleteRecords(executor, table, removedIds);
  }
  await executor.runStatement(`DELETE FROM serverVersions WHERE ${condition}`, parameters);
}

/** Undoes the edits of a refused item. The records that it created stay on the phone. */
export function settleRefusedItem(executor: SqlExecutor, itemId: string): Promise<void> {
  return applyServerVersions(executor, 'lastItemId = ?', [itemId]);
}

/**
 * Call it with the last page of a pull. The versions then include the effect of each synced item,
 * also where the server changed fewer records than the phone did.
 */
export function settleSyncedItems(executor: SqlExecutor): Promise<void> {
  return applyServerVersions(
    executor,
    "(SELECT state FROM outbox WHERE outbox.id = lastItemId) = 'synced'",
  );
}

/** The phone's records stand until the server applies the items and a pull delivers the result. */
export function settleDeferredItems(executor: SqlExecutor, itemIds: string[]): Promise<void> {
  return executor.runStatement(`DELETE FROM serverVersions WHERE lastItemId ${IN_JSON_ARRAY}`, [
    JSON.stringify(itemIds),
  ]);
}
