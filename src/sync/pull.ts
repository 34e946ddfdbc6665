import { insertCodeBlocks } from '../database/codeBlocks';
import { deleteRecords, listTableEntries, upsertRecords } from '../database/records';
import {
  listUnsettledRecordIds,
  markServerVersionsRemoved,
  settleSyncedItems,
  updateServerVersions,
} from '../database/serverVersions';
import { pullPositionSetting } from '../database/syncState';
import { AppError } from '../domain/AppError';
import { groupBy } from '../domain/collections';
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
  const unsettledIds = await listUnsettledRecordIds(transaction, table);
  for (const [isUnsettled, group] of groupBy(rows, (row) => unsettledIds.has(row.id))) {
    await (isUnsettled ? updateServerVersions : upsertRecords)(transaction, table, group);
  }
}

async function applyTombstones(
  transaction: SqlExecutor,
  table: TableName,
  ids: string[],
): Promise<void> {
  const unsettledIds = await listUnsettledRecordIds(transaction, table);
  for (const [isUnsettled, group] of groupBy(ids, (id) => unsettledIds.has(id))) {
    await (isUnsettled ? markServerVersionsRemoved : deleteRecords)(transaction, table, group);
  }
}

async function applyPage(transaction: SqlExecutor, page: Page): Promise<void> {
  for (const [table, rows] of listTableEntries(page.rows))
    await applyRows(transaction, table, rows);
  for (const [table, ids] of Object.entries(page.tombstones)) {
    await applyTombstones(transaction, table as TableName, ids);
  }
  await insertCodeBlocks(transaction, page.codeBlocks);
  if (!page.hasMore) await settleSyncedItems(transaction);
  const { epoch, cursor, serverTime } = page;
  await pullPositionSetting.writeValue(transaction, { epoch, cursor, serverTime });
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
