import { insertCodeBlocks } from '../database/codeBlocks';
import { deleteRecords, listTableEntries, upsertRecords } from '../database/records';
import { listPendingRecordIds, updateServerVersion } from '../database/serverVersions';
import { pullPositionSetting } from '../database/syncState';
import { AppError } from '../domain/AppError';
import type { Schemas, TableName } from '../domain/records';
import { unwrapReply } from '../services/api/apiClient';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import type { SyncContext } from './SyncContext';

type Page = Schemas['PullReply'];

async function applyRows(
  transaction: SqlExecutor,
  table: TableName,
  rows: { id: string }[],
): Promise<void> {
  const pendingIds = await listPendingRecordIds(transaction, table);
  await upsertRecords(
    transaction,
    table,
    rows.filter((row) => !pendingIds.has(row.id)),
  );
  for (const row of rows.filter(({ id }) => pendingIds.has(id))) {
    await updateServerVersion(transaction, table, row.id, row);
  }
}

async function applyTombstones(
  transaction: SqlExecutor,
  table: TableName,
  ids: string[],
): Promise<void> {
  const pendingIds = await listPendingRecordIds(transaction, table);
  await deleteRecords(
    transaction,
    table,
    ids.filter((id) => !pendingIds.has(id)),
  );
}

export async function applyPage(transaction: SqlExecutor, page: Page): Promise<void> {
  for (const [table, rows] of listTableEntries(page.rows))
    await applyRows(transaction, table, rows);
  for (const [table, ids] of Object.entries(page.tombstones)) {
    await applyTombstones(transaction, table as TableName, ids);
  }
  await insertCodeBlocks(transaction, page.codeBlocks);
  await pullPositionSetting.writeValue(transaction, { epoch: page.epoch, cursor: page.cursor });
}

/** Stores one page together with its cursor, and returns whether the server has more. */
export async function pullPage(context: SyncContext): Promise<boolean> {
  const { api, database, databaseId } = context;
  const position = await pullPositionSetting.readValue(database);
  const query = { databaseId, since: position?.cursor || undefined };
  const page = await unwrapReply(api.GET('/sync/pull', { params: { query } }));
  if (!page?.cursor) throw new AppError('unreachable', 'The pull reply has no cursor.');
  if (position !== null && position.epoch !== page.epoch) {
    throw new AppError(
      'epoch_changed',
      `The epoch changed from ${position.epoch} to ${page.epoch}.`,
    );
  }
  await database.runTransaction((transaction) => applyPage(transaction, page));
  if (Object.keys({ ...page.rows, ...page.tombstones }).length > 0)
    await context.publishDataChange();
  return page.hasMore;
}
