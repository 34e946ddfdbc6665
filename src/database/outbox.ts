import type { ActionName, Payload, Schemas, TableName } from '../domain/records';
import type { SqlExecutor, SqlValue } from '../services/sqlite/SqlDatabase';
import { IN_JSON_ARRAY } from './records';

export interface OutboxItem {
  id: string;
  table: TableName;
  payload: Payload;
  /** Names the record in the list of unsynced items. */
  summary: string;
  createdAt: string;
  state: 'pending' | 'failed' | 'synced';
  attempts: number;
  lastError: Schemas['Error'] | null;
}

export interface OutboxCounts {
  pendingCount: number;
  failedCount: number;
}

type NewOutboxItem = Omit<OutboxItem, 'state' | 'attempts' | 'lastError'>;
type OutboxRow = Omit<OutboxItem, 'payload' | 'lastError'> & {
  payload: string;
  lastError: string | null;
};

export function insertOutboxItem(executor: SqlExecutor, item: NewOutboxItem): Promise<void> {
  return executor.runStatement(
    'INSERT INTO outbox (id, tableName, payload, summary, createdAt) VALUES (?, ?, ?, ?, ?)',
    [item.id, item.table, JSON.stringify(item.payload), item.summary, item.createdAt],
  );
}

async function queryItems(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<OutboxItem[]> {
  const rows = await executor.queryRows<OutboxRow>(
    `SELECT id, tableName AS "table", payload, summary, createdAt, state, attempts, lastError
     FROM outbox ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    payload: JSON.parse(row.payload),
    lastError: JSON.parse(row.lastError ?? 'null'),
  }));
}

export function listPendingItems(executor: SqlExecutor, limit: number): Promise<OutboxItem[]> {
  return queryItems(executor, "WHERE state = 'pending' ORDER BY sequence LIMIT ?", [limit]);
}

/** Returns failed items first. */
export function listUnsyncedItems(executor: SqlExecutor): Promise<OutboxItem[]> {
  return queryItems(executor, "WHERE state IN ('failed', 'pending') ORDER BY state, sequence", []);
}

export async function countUnsyncedItems(executor: SqlExecutor): Promise<OutboxCounts> {
  const [counts] = await executor.queryRows<OutboxCounts>(
    `SELECT (SELECT count(*) FROM outbox WHERE state = 'pending') AS pendingCount,
            (SELECT count(*) FROM outbox WHERE state = 'failed') AS failedCount`,
  );
  return counts!;
}

export function incrementAttempts(executor: SqlExecutor, ids: string[]): Promise<void> {
  return executor.runStatement(
    `UPDATE outbox SET attempts = attempts + 1 WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
}

export function markItemsSynced(executor: SqlExecutor, ids: string[]): Promise<void> {
  return executor.runStatement(
    `UPDATE outbox SET state = 'synced', lastError = NULL WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
}

export function markItemFailed(
  executor: SqlExecutor,
  id: string,
  error: Schemas['Error'],
): Promise<void> {
  return executor.runStatement("UPDATE outbox SET state = 'failed', lastError = ? WHERE id = ?", [
    JSON.stringify(error),
    id,
  ]);
}

export function requeueFailedItem(executor: SqlExecutor, id: string): Promise<void> {
  return executor.runStatement(
    "UPDATE outbox SET state = 'pending' WHERE id = ? AND state = 'failed'",
    [id],
  );
}

export function requeueSyncedItems(executor: SqlExecutor): Promise<void> {
  return executor.runStatement(
    "UPDATE outbox SET state = 'pending', syncedAt = NULL WHERE state = 'synced'",
  );
}

/** Returns the pending items of `action` that a server may have applied. */
export function listAttemptedItems(
  executor: SqlExecutor,
  action: ActionName,
): Promise<OutboxItem[]> {
  return queryItems(
    executor,
    "WHERE state = 'pending' AND attempts > 0 AND payload ->> 'action' = ?",
    [action],
  );
}

/** The new item keeps the order and the records of the item `oldId`. */
export async function replaceItem(
  executor: SqlExecutor,
  oldId: string,
  { id, payload }: Pick<OutboxItem, 'id' | 'payload'>,
): Promise<void> {
  await executor.runStatement('UPDATE outbox SET id = ?, payload = ? WHERE id = ?', [
    id,
    JSON.stringify(payload),
    oldId,
  ]);
  await executor.runStatement('UPDATE serverVersions SET lastItemId = ? WHERE lastItemId = ?', [
    id,
    oldId,
  ]);
}

export function setMissingSyncTimes(executor: SqlExecutor, time: string): Promise<void> {
  return executor.runStatement(
    "UPDATE outbox SET syncedAt = ? WHERE state = 'synced' AND syncedAt IS NULL",
    [time],
  );
}

export function deleteItemsSyncedBefore(executor: SqlExecutor, time: Date): Promise<void> {
  return executor.runStatement("DELETE FROM outbox WHERE state = 'synced' AND syncedAt < ?", [
    time.toISOString(),
  ]);
}
